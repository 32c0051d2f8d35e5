import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { CONTENT_KINDS, type ContentKind, idSchema, firstFreeWeek } from '#domain';
import { useContent } from '@/hooks/useContent';
import { useToday } from '@/hooks/useProfile';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useDesk } from './editor/desk';
import { DeskPending } from './editor/DeskPending';
import { EditorFrame } from './editor/EditorFrame';
import type { FormProps } from './editor/fields';
import { FORM_RULES, type FormByKind } from './editor/forms';
import { FoodFields } from './meals/FoodFields';
import { RecipeFields } from './meals/RecipeFields';
import { WeekFields } from './meals/WeekFields';
import { ExerciseFields } from './training/ExerciseFields';
import { PlanFields } from './training/PlanFields';
import { WorkoutFields } from './training/WorkoutFields';

const FIELDS: { [Kind in ContentKind]: ComponentType<FormProps<FormByKind[Kind]>> } = {
  recipes: RecipeFields,
  foods: FoodFields,
  'meal-plans': WeekFields,
  exercises: ExerciseFields,
  workouts: WorkoutFields,
  plans: PlanFields,
};

interface Props<Kind extends ContentKind> {
  kind: Kind;
  id: string;
  isNew: boolean;
}

function ItemEditor<Kind extends ContentKind>({ kind, id, isNew }: Props<Kind>): ReactElement {
  const today = useToday();
  const weeks = useContent('meal-plans').items;
  const desk = useDesk(kind);
  if (!desk.entries) return <DeskPending kind={kind} failure={desk.failure} />;
  const entry = desk.entries.find((other) => other.id === id);
  const item = entry?.draft ?? entry?.published;
  const unsaved = desk.unsaved[id];
  if (!item && !unsaved && !isNew) return <NotFoundScreen />;
  const { asForm, blank } = FORM_RULES[kind];
  const stored = item ? asForm(item, today) : blank(id, firstFreeWeek(today, weeks));
  const origin = desk.origins[id] ?? stored;
  return <EditorFrame {...{ kind, entry, stored, unsaved, origin }} Fields={FIELDS[kind]} />;
}

export function EditorScreen(): ReactElement {
  const params = useLocalSearchParams<{ kind: string; id: string; new?: string }>();
  const kind = CONTENT_KINDS.find((known) => known === params.kind);
  if (!kind || !idSchema.safeParse(params.id).success) return <NotFoundScreen />;
  return <ItemEditor key={params.id} kind={kind} id={params.id} isNew={!!params.new} />;
}
