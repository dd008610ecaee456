import { useWindowDimensions, View } from 'react-native';

import { RemoteImage } from '@/components/RemoteImage';
import { Text } from '@/components/Text';
import { VideoPlayer } from '@/components/VideoPlayer';
import { BodyBlock } from '@/features/articles/BodyBlock';
import { parseBody } from '@/features/articles/parseBody';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

const MEDIA_CLASS_NAME = 'aspect-video w-full rounded-panel';

type TargetProps = { moderationCase: Schemas['ModerationCase'] };

function TargetMedia({ moderationCase: { videoUrl, imageUrl } }: TargetProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  if (videoUrl)
    return <VideoPlayer path={videoUrl} shouldAutoplay={false} className={MEDIA_CLASS_NAME} />;
  if (!imageUrl) return null;
  return (
    <RemoteImage
      path={imageUrl}
      displayWidth={width}
      contentFit="contain"
      label={t('moderation.cases.image')}
      className={MEDIA_CLASS_NAME}
    />
  );
}

function TargetBody({ moderationCase }: TargetProps) {
  const { body, bodyHtml } = moderationCase;

  if (bodyHtml !== null) {
    return parseBody(bodyHtml).map((block, index) => (
      <BodyBlock key={index} block={block} embeds={moderationCase} />
    ));
  }
  if (body === '') return null;
  return (
    <Text selectable variant="articleBody">
      {body}
    </Text>
  );
}

/** Everything that the author wrote or uploaded in the reported target. */
export function TargetContent({ moderationCase }: TargetProps) {
  const { t } = useTranslation();
  const { heading, spoiler, listNotes } = moderationCase;

  return (
    <>
      <TargetMedia moderationCase={moderationCase} />
      {heading !== null && (
        <Text role="heading" variant="subheading">
          {heading}
        </Text>
      )}
      {spoiler && <Text variant="metadata">{t('moderation.cases.markedSpoiler')}</Text>}
      <TargetBody moderationCase={moderationCase} />
      {listNotes.map(({ titleId, titleName, note }) => (
        <View key={titleId}>
          <Text variant="label">{titleName}</Text>
          <Text selectable color="foreground-muted">
            {note}
          </Text>
        </View>
      ))}
    </>
  );
}
