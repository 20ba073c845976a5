import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { KeyboardDock } from '../../components/keyboard/KeyboardDock';
import { KeyboardView } from '../../components/keyboard/KeyboardView';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import {
  applyEdit,
  EMPTY_SPELLING,
  getEnabledCharacters,
} from '../../services/lessons/buildExercise';
import { getClips } from '../../services/lessons/clips';
import type { Lesson } from '../../services/lessons/courseSchema';
import type { Answer, QuestionStep } from '../../services/lessons/session';
import { QuestionLayout } from './QuestionLayout';
import { SpellingSlots } from './SpellingSlots';
import { useClipPlayer } from './useLessonServices';

interface BuildQuestionProps {
  lesson: Lesson;
  step: QuestionStep;
  onAnswer: (answer: Answer) => void;
}

export function BuildQuestion({
  lesson,
  step,
  onAnswer,
}: BuildQuestionProps): ReactElement {
  const { tw } = useTheme();
  const paddingBottom = useBottomInset();
  const player = useClipPlayer();
  const [spelling, setSpelling] = useState(EMPTY_SPELLING);
  // Two fingers can press two keys before the next render.
  const latestSpelling = useRef(spelling);
  const { answer, variant } = step.exercise;
  const enabledCharacters = useMemo(
    () => getEnabledCharacters(lesson, answer),
    [lesson, answer],
  );
  const isFinished = spelling.typedLength === answer.length;

  function handleEdit(editedText: string): void {
    const previous = latestSpelling.current;
    const next = applyEdit(previous, answer, editedText);
    latestSpelling.current = next;
    setSpelling(next);
    if (next.typedLength === answer.length) {
      onAnswer({ text: answer, missedTexts: next.missedCharacters });
    } else if (next.typedLength > previous.typedLength) {
      // The last clip of a symbol is its sound.
      player.playClips(getClips(answer[previous.typedLength]).slice(-1));
    }
  }

  const keyboard = !isFinished && (
    <View style={[tw`bg-keyboardBackground`, { paddingBottom }]}>
      <KeyboardView
        text={answer.slice(0, spelling.typedLength)}
        onChangeText={handleEdit}
        enabledCharacters={enabledCharacters}
        highlightedCharacter={
          spelling.wrongCharacter && answer[spelling.typedLength]
        }
      />
    </View>
  );

  return (
    <KeyboardDock keyboard={keyboard}>
      <QuestionLayout step={step} isAnswered={isFinished}>
        <SpellingSlots
          answer={answer}
          spelling={spelling}
          isAnswerShown={variant === 'copy'}
        />
      </QuestionLayout>
    </KeyboardDock>
  );
}
