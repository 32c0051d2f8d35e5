import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PLAN_WEEKS, PLAN_GOALS } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChooseOne } from '@/components/Choose';
import { Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useContent } from '@/hooks/useContent';
import { FormNumber, type FormProps, FormText, ListError } from '../editor/fields';
import { listEdits } from '../editor/listEdits';
import { RowTools } from '../editor/RowTools';
import { TitleFields } from '../editor/TitleFields';
import { PlanWeekCard } from './PlanWeekCard';
import type { PlanForm } from './planForm';

function Weeks({ form: { weeks }, change }: FormProps<PlanForm>): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(weeks.length === 1 ? 0 : null);
  const edits = listEdits(weeks, (edit) => change((form) => ({ weeks: edit(form.weeks) })));
  const lastWeek = weeks.at(-1);

  function remove(index: number, name: string): void {
    edits.remove(index, name);
    setOpenIndex(null);
  }

  return (
    <Section title={t('staff.plan.weeks')}>
      {weeks.map((week, index) => (
        <PlanWeekCard
          key={index}
          {...{ week, index }}
          open={index === openIndex}
          onOpenChange={(open) => setOpenIndex(open ? index : null)}
          onChange={(changed) => edits.update(index, changed)}
          onRemove={weeks.length > 1 ? (name) => remove(index, name) : undefined}
        />
      ))}
      {lastWeek && weeks.length < MAX_PLAN_WEEKS && (
        <Button
          kind="secondary"
          glyph={Plus}
          label={t('staff.plan.addWeek')}
          onPress={() => edits.insert(weeks.length, { ...lastWeek, note: '' })}
        />
      )}
    </Section>
  );
}

function Phases({ form: { phases }, change }: FormProps<PlanForm>): ReactElement {
  const { t } = useTranslation();
  const edits = listEdits(phases, (edit) => change((form) => ({ phases: edit(form.phases) })));
  const blank = { title: '', summary: '', firstWeek: phases.length === 0 ? '1' : '' };
  return (
    <Section title={t('staff.plan.phases')}>
      {phases.map((phase, index) => {
        const name = t('staff.plan.phase', { number: index + 1 });
        return (
          <Card key={index} role="group" aria-label={name}>
            <Row spread>
              <Text variant="label" tone="soft">
                {name}
              </Text>
              <RowTools name={name} onRemove={() => edits.remove(index, name)} />
            </Row>
            <FormText
              path={`phases.${index}.title`}
              label={t('staff.editor.name')}
              value={phase.title}
              onChangeText={(title) => edits.update(index, { title })}
            />
            <FormNumber
              grow={false}
              path={`phases.${index}.firstWeek`}
              label={t('staff.plan.firstWeek')}
              value={phase.firstWeek}
              onChangeText={(firstWeek) => edits.update(index, { firstWeek })}
            />
            <FormText
              multiline
              path={`phases.${index}.summary`}
              label={t('staff.plan.phaseSummary')}
              value={phase.summary}
              onChangeText={(summary) => edits.update(index, { summary })}
            />
          </Card>
        );
      })}
      <ListError path="phases" />
      <Button
        kind="secondary"
        glyph={Plus}
        label={t('staff.plan.addPhase')}
        onPress={() => edits.insert(phases.length, blank)}
      />
    </Section>
  );
}

export function PlanFields({ form, change }: FormProps<PlanForm>): ReactElement {
  const { t } = useTranslation();
  const wasPublished = useContent('plans').byId.has(form.id);
  return (
    <>
      {wasPublished && <Banner tone="soft" message={t('staff.plan.liveHint')} />}
      <TitleFields form={form} change={change} />
      <ChooseOne
        label={t('staff.plan.goal')}
        options={PLAN_GOALS}
        labelOf={(goal) => t(`words.goal.${goal}`)}
        value={form.goal}
        onChange={(goal) => change({ goal })}
      />
      <Weeks form={form} change={change} />
      <Phases form={form} change={change} />
    </>
  );
}
