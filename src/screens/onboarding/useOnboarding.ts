import { useEffect, useState } from 'react';
import {
  type FoodRestrictions,
  newEnrollment,
  type Plan,
  type Profile,
  SOLE_RECORD_ID,
} from '#domain';
import { STARTING_PROFILE, useFoodRestrictions, useToday } from '@/hooks/useProfile';
import type { FieldErrors } from '@/i18n/validation';
import { warnBeforeUnload } from '@/services/browserExits';
import { newId } from '@/services/ids';
import { type RecordEdit, saveRecords } from '@/stores/records';
import { type BodyDraft, readBodyDraft, toBodyDraft } from '../profile/bodyDraft';
import { weighIn } from '../profile/weighIn';
import { type Step, STEPS } from './StepFrame';
import { usualUnitsIn } from './usualUnits';

const FIRST_ANSWERS = { ...STARTING_PROFILE, units: usualUnitsIn(STARTING_PROFILE.timeZone) };
const NO_BODY_FIGURES = toBodyDraft({ profile: STARTING_PROFILE, weightKg: null });

interface Onboarding {
  step: Step;
  profile: Profile;
  restrictions: FoodRestrictions;
  body: BodyDraft;
  bodyErrors: FieldErrors;
  changeProfile: (changed: Partial<Profile>) => void;
  changeRestrictions: (changed: Partial<FoodRestrictions>) => void;
  changeBody: (changed: Partial<BodyDraft>) => void;
  back: () => void;
  next: () => void;
  skipBody: () => void;
  save: (planToStart: Plan | undefined) => Promise<void>;
}

export function useOnboarding(): Onboarding {
  const today = useToday();
  const [step, setStep] = useState<Step>('goal');
  const [profile, setProfile] = useState(FIRST_ANSWERS);
  const [restrictions, setRestrictions] = useState(useFoodRestrictions());
  const [body, setBody] = useState(NO_BODY_FIGURES);
  const [bodyChecked, setBodyChecked] = useState(false);
  const { figures, errors } = readBodyDraft(body, profile, today);
  const move = (by: number): void => setStep(STEPS[STEPS.indexOf(step) + by] ?? step);
  const hasAnswers = step !== 'goal';
  useEffect(() => (hasAnswers ? warnBeforeUnload() : undefined), [hasAnswers]);

  function save(planToStart: Plan | undefined): Promise<void> {
    const edits: RecordEdit[] = [
      { type: 'profile', id: SOLE_RECORD_ID, data: figures?.profile ?? profile },
      { type: 'foodRestrictions', id: SOLE_RECORD_ID, data: restrictions },
    ];
    if (figures?.weightKg) edits.push(weighIn(figures.weightKg, today));
    if (planToStart) {
      const data = newEnrollment(planToStart.id, [], {
        now: Date.now(),
        timeZone: profile.timeZone,
      });
      edits.push({ type: 'enrollment', id: newId(), data });
    }
    return saveRecords(edits);
  }

  return {
    ...{ step, profile, restrictions, body, save },
    bodyErrors: bodyChecked ? errors : {},
    changeProfile: (changed) => setProfile({ ...profile, ...changed }),
    changeRestrictions: (changed) => setRestrictions({ ...restrictions, ...changed }),
    changeBody: (changed) => setBody({ ...body, ...changed }),
    back: () => move(-1),
    next: () => (step === 'body' && !figures ? setBodyChecked(true) : move(1)),
    skipBody: () => {
      setBody(NO_BODY_FIGURES);
      move(1);
    },
  };
}
