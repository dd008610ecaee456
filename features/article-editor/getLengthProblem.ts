import { LIMITS } from '@/lib/api/generated/limits';
import type { Translator } from '@/lib/i18n/messages';
import { countCharacters } from '@/lib/text/countCharacters';

interface LengthProblem {
  message: string;
  isOverLimit: boolean;
}

/** Returns the first length rule that prevents publishing, or undefined when there is none. */
export function getLengthProblem(
  t: Translator,
  title: string,
  bodyLength: number,
): LengthProblem | undefined {
  const { articleTitle, articleBody } = LIMITS;
  const titleLength = countCharacters(title);

  if (titleLength > articleTitle.maxLength) {
    const count = titleLength - articleTitle.maxLength;
    return { message: t('articleEditor.hints.titleTooLong', { count }), isOverLimit: true };
  }
  if (bodyLength > articleBody.maxLength) {
    const count = bodyLength - articleBody.maxLength;
    return { message: t('articleEditor.hints.bodyTooLong', { count }), isOverLimit: true };
  }
  if (titleLength < articleTitle.minLength) {
    const { minLength } = articleTitle;
    return { message: t('articleEditor.hints.titleTooShort', { minLength }), isOverLimit: false };
  }
  if (bodyLength < articleBody.minLength) {
    const count = articleBody.minLength - bodyLength;
    return { message: t('articleEditor.hints.bodyTooShort', { count }), isOverLimit: false };
  }
  return undefined;
}
