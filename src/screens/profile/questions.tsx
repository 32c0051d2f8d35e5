import Building from 'lucide-react-native/icons/building-2';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ALLERGENS,
  DIET_PREFS,
  type FoodRestrictions,
  GOALS,
  HOME_EQUIPMENT,
  HOUSEHOLD_SIZE,
  LEVELS,
  LOCATIONS,
  type Profile,
  UNIT_SYSTEMS,
} from '#domain';
import { ChoiceCards } from '@/components/ChoiceCards';
import { ChooseMany, ChooseOne } from '@/components/Choose';
import { Field } from '@/components/Field';
import { Segments } from '@/components/Segments';
import { Stepper } from '@/components/Stepper';

/** Onboarding and Settings ask the same questions. */
interface QuestionProps<Answers> {
  answers: Answers;
  onChange: (changed: Partial<Answers>) => void;
}

export function GoalQuestion({ answers, onChange }: QuestionProps<Profile>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceCards
      label={t('profile.goal')}
      options={GOALS}
      glyphs={{ strength: Dumbbell, fatLoss: Flame, generalFitness: HeartPulse }}
      labelOf={(goal) => t(`words.goal.${goal}`)}
      hintOf={(goal) => t(`profile.goalHint.${goal}`)}
      value={answers.goal}
      onChange={(goal) => onChange({ goal })}
    />
  );
}

export function LevelQuestion({ answers, onChange }: QuestionProps<Profile>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceCards
      label={t('profile.level')}
      options={LEVELS}
      glyphs={{ beginner: Sprout, intermediate: TrendingUp, advanced: Mountain }}
      labelOf={(level) => t(`words.level.${level}`)}
      hintOf={(level) => t(`profile.levelHint.${level}`)}
      value={answers.level}
      onChange={(level) => onChange({ level })}
    />
  );
}

export function PlaceQuestions({ answers, onChange }: QuestionProps<Profile>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceCards
        label={t('profile.location')}
        options={LOCATIONS}
        glyphs={{ home: House, gym: Building }}
        labelOf={(location) => t(`words.location.${location}`)}
        hintOf={(location) => t(`profile.locationHint.${location}`)}
        value={answers.location}
        onChange={(location) => onChange({ location })}
      />
      <ChooseMany
        label={t('profile.equipment')}
        hint={t('profile.equipmentHint')}
        options={HOME_EQUIPMENT}
        labelOf={(kind) => t(`words.equipment.${kind}`)}
        values={answers.equipment}
        onChange={(equipment) => onChange({ equipment })}
      />
    </>
  );
}

export function FoodQuestions({
  answers,
  onChange,
}: QuestionProps<FoodRestrictions>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChooseOne
        label={t('profile.diet')}
        options={DIET_PREFS}
        labelOf={(diet) => t(`words.diet.${diet}`)}
        value={answers.dietPref}
        onChange={(dietPref) => onChange({ dietPref })}
      />
      <ChooseMany
        label={t('profile.allergens')}
        hint={t('profile.allergensHint')}
        options={ALLERGENS}
        labelOf={(allergen) => t(`words.allergen.${allergen}`)}
        values={answers.allergens}
        onChange={(allergens) => onChange({ allergens })}
      />
    </>
  );
}

export function HouseholdQuestion({ answers, onChange }: QuestionProps<Profile>): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      {...HOUSEHOLD_SIZE}
      label={t('profile.household')}
      hint={t('profile.householdHint')}
      value={answers.householdSize}
      onChange={(householdSize) => onChange({ householdSize })}
    />
  );
}

export function UnitsQuestion({ answers, onChange }: QuestionProps<Profile>): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('profile.units')} hint={t(`profile.unitsHint.${answers.units}`)}>
      <Segments
        label={t('profile.units')}
        options={UNIT_SYSTEMS}
        labelOf={(units) => t(`words.units.${units}`)}
        value={answers.units}
        onChange={(units) => onChange({ units })}
      />
    </Field>
  );
}
