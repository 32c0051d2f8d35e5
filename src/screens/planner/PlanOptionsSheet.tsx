import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type CustomMealPlan, customMealPlanSchema, type WithId } from '#domain';
import { Button } from '@/components/Button';
import { goBack } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { saveWithUndo } from '@/hooks/useMealWeekEdits';
import { fieldErrors } from '@/i18n/validation';

interface Props {
  plan: WithId<CustomMealPlan>;
  onClose: () => void;
}

export function PlanOptionsSheet({ plan, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [title, setTitle] = useState(plan.title);
  const [error, setError] = useState<string>();
  const { id, weekStart } = plan;

  async function rename(): Promise<void> {
    const { data, error: refusal } = customMealPlanSchema.safeParse({ ...plan, title });
    setError(fieldErrors(refusal).title);
    if (!data) return;
    if (await saveWithUndo([{ type: 'mealPlan', id, data }], t('eat.plans.renamed'))) onClose();
  }

  async function deletePlan(): Promise<void> {
    onClose();
    const isDeleted = await saveWithUndo(
      [
        { type: 'mealPlan', id, data: null },
        { type: 'mealWeekChoice', id: weekStart, data: { mealPlanId: null } },
      ],
      t('eat.plans.deleted'),
    );
    if (isDeleted) goBack(`/eat?week=${weekStart}`);
  }

  return (
    <Sheet title={t('eat.plans.options')} onClose={onClose}>
      <TextField
        label={t('eat.plans.name')}
        value={title}
        error={error}
        enterKeyHint="done"
        onChangeText={setTitle}
        onSubmitEditing={() => void rename()}
      />
      <Button label={t('eat.plans.rename')} onPress={() => void rename()} />
      <Button kind="danger" label={t('eat.plans.delete')} onPress={() => void deletePlan()} />
    </Sheet>
  );
}
