import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFooter } from '@/components/ScreenFooter';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { applyOpacity } from '@/lib/theme/applyOpacity';
import { COLORS, type ColorName } from '@/lib/theme/tokens';

import { OUTCOME_STYLES } from './outcomeStyles';

const GRADIENT_COLORS = [
  applyOpacity(COLORS.violet, 0.18),
  applyOpacity(COLORS.violet, 0),
] as const;
const GRADIENT_LOCATIONS = [0, 0.45] as const;

interface ProgressSegmentsProps {
  attempt: Schemas['QuizAttempt'];
  questionIndex?: number;
}

function ProgressSegments({ attempt, questionIndex }: ProgressSegmentsProps) {
  function getSegmentColor(index: number): ColorName {
    const answer = attempt.answeredQuestions[index];
    if (answer) return OUTCOME_STYLES[answer.outcome].color;
    return index === questionIndex ? 'foreground' : 'track';
  }

  return (
    // The negative margin takes over the header's empty action area.
    <View aria-hidden className="-mr-12 flex-row gap-1 pl-1">
      {Array.from({ length: LIMITS.quiz.questionCount }, (_, index) => (
        <View
          key={index}
          className="h-[5px] flex-1 rounded-full"
          style={{ backgroundColor: COLORS[getSegmentColor(index)] }}
        />
      ))}
    </View>
  );
}

type AttemptLayoutProps = ProgressSegmentsProps & { children: ReactNode; footer?: ReactNode };

export function AttemptLayout({ children, footer, ...segmentsProps }: AttemptLayoutProps) {
  const header = (
    <>
      <LinearGradient
        colors={GRADIENT_COLORS}
        locations={GRADIENT_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <ScreenHeader backIcon="close" center={<ProgressSegments {...segmentsProps} />} />
    </>
  );

  return (
    <>
      <ScreenLayout isScrollable header={header}>
        {children}
      </ScreenLayout>
      {footer ? <ScreenFooter hasDivider>{footer}</ScreenFooter> : null}
    </>
  );
}
