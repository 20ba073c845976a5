import type { ReactElement } from 'react';

import type { Lesson } from '../../services/lessons/courseSchema';
import {
  isCorrectAnswer,
  judgeOption,
  type Answer,
  type Step,
} from '../../services/lessons/session';
import { BuildQuestion } from './BuildQuestion';
import { FeedbackPanel } from './FeedbackPanel';
import { IntroductionStep } from './IntroductionStep';
import { OptionGrid } from './OptionGrid';
import { QuestionLayout } from './QuestionLayout';
import { TracingStep } from './TracingStep';

interface StepViewProps {
  lesson: Lesson;
  step: Step;
  /** Null until a question is answered. */
  answer: Answer | null;
  onAnswer: (answer: Answer) => void;
  onContinue: () => void;
}

export function StepView({
  lesson,
  step,
  answer,
  onAnswer,
  onContinue,
}: StepViewProps): ReactElement {
  if (step.type === 'introduction') {
    return (
      <IntroductionStep
        introduction={step.introduction}
        onContinue={onContinue}
      />
    );
  }
  if (step.type === 'tracing') {
    return <TracingStep character={step.character} onContinue={onContinue} />;
  }
  const { exercise } = step;
  return (
    <>
      {exercise.type === 'build' ? (
        <BuildQuestion lesson={lesson} step={step} onAnswer={onAnswer} />
      ) : (
        <QuestionLayout step={step} isAnswered={answer !== null}>
          <OptionGrid
            exercise={exercise}
            chosenOption={answer?.text ?? null}
            onChoose={option => onAnswer(judgeOption(exercise, option))}
          />
        </QuestionLayout>
      )}
      {answer && (
        <FeedbackPanel
          exercise={exercise}
          isCorrect={isCorrectAnswer(answer)}
          onContinue={onContinue}
        />
      )}
    </>
  );
}
