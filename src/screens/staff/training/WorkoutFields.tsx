import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BLOCK_KINDS,
  type BlockKind,
  contentUsing,
  type Exercise,
  WORKOUT_LOCATIONS,
  WORKOUT_TYPES,
} from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChooseOne } from '@/components/Choose';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useExerciseLibrary } from '@/hooks/useTraining';
import { showLengthAndKit } from '../../train/wording';
import { type FormProps, ListError } from '../editor/fields';
import { nameOf } from '../editor/forms';
import { listEdits } from '../editor/listEdits';
import { PickedField } from '../editor/PickedField';
import { Picker } from '../editor/Picker';
import { useSituation } from '../editor/questions';
import { RowTools } from '../editor/RowTools';
import { TitleFields } from '../editor/TitleFields';
import { BlockCard } from './BlockCard';
import {
  circuitNumbers,
  newBlock,
  withChoiceUndone,
  workoutFigures,
  type WorkoutForm,
} from './workoutForm';

const USUAL_PATTERN = { warmup: 'mobility', main: null, cooldown: 'stretch' } as const;

function BlockSections({ form: { blocks }, change }: FormProps<WorkoutForm>): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [adding, setAdding] = useState<BlockKind | null>(null);
  const circuits = circuitNumbers(blocks);
  const edits = listEdits(blocks, (edit) => change((form) => ({ blocks: edit(form.blocks) })));

  function add(kind: BlockKind, exercise: Exercise): void {
    const upToKind = BLOCK_KINDS.slice(0, BLOCK_KINDS.indexOf(kind) + 1);
    const index = blocks.filter((block) => upToKind.includes(block.kind)).length;
    edits.insert(index, newBlock(kind, exercise));
    setOpenIndex(index);
  }

  /** Undefined at either end of the block's own section. */
  function moveTo(index: number, target: number): (() => void) | undefined {
    if (blocks[target]?.kind !== blocks[index]?.kind) return undefined;
    return () => {
      edits.swap(index, target);
      setOpenIndex(target);
    };
  }

  function remove(index: number, name: string): void {
    edits.remove(index, name);
    setOpenIndex(null);
  }

  return (
    <>
      {BLOCK_KINDS.map((kind) => (
        <Section key={kind} title={t(`words.block.${kind}`)}>
          {blocks.map(
            (block, index) =>
              block.kind === kind && (
                <BlockCard
                  key={index}
                  {...{ block, index }}
                  inCircuit={circuits[index] !== null}
                  canJoin={blocks[index - 1]?.kind === kind}
                  open={index === openIndex}
                  onOpenChange={(open) => setOpenIndex(open ? index : null)}
                  onChange={(changed) => edits.update(index, changed)}
                  onUndoChoice={(made, earlier) =>
                    change((form) => ({ blocks: withChoiceUndone(form.blocks, made, earlier) }))
                  }
                  tools={(name) => (
                    <RowTools
                      name={name}
                      onUp={moveTo(index, index - 1)}
                      onDown={moveTo(index, index + 1)}
                      onRemove={() => remove(index, name)}
                    />
                  )}
                />
              ),
          )}
          <Button
            kind="secondary"
            glyph={Plus}
            label={t(`staff.workout.add.${kind}`)}
            onPress={() => setAdding(kind)}
          />
        </Section>
      ))}
      <ListError path="blocks" />
      {adding && (
        <Picker
          kind="exercises"
          title={t(`staff.workout.add.${adding}`)}
          suggest={(items, query) =>
            query ? [] : items.filter(({ pattern }) => pattern === USUAL_PATTERN[adding])
          }
          onPick={(exercise) => add(adding, exercise)}
          onClose={() => setAdding(null)}
        />
      )}
    </>
  );
}

export function WorkoutFields({ form, change }: FormProps<WorkoutForm>): ReactElement {
  const { t } = useTranslation();
  const figures = workoutFigures(form, useExerciseLibrary());
  const plans = contentUsing('workouts', form.id, useSituation().offered)
    .map((plan) => `“${nameOf(plan)}”`)
    .join(', ');
  return (
    <>
      {plans !== '' && <Banner tone="soft" message={t('staff.workout.liveHint', { plans })} />}
      <TitleFields form={form} change={change} />
      <ChooseOne
        label={t('staff.workout.type')}
        options={WORKOUT_TYPES}
        labelOf={(type) => t(`words.workoutType.${type}`)}
        value={form.type}
        onChange={(type) => change({ type })}
      />
      <ChooseOne
        label={t('staff.workout.location')}
        options={WORKOUT_LOCATIONS}
        labelOf={(location) => t(`words.location.${location}`)}
        value={form.location}
        onChange={(location) => change({ location })}
      />
      <SwitchRow
        title={t('staff.workout.planOnly')}
        detail={t('staff.workout.planOnlyDetail')}
        value={form.planOnly}
        onChange={(planOnly) => change({ planOnly })}
      />
      <PickedField
        kind="exercises"
        label={t('staff.workout.cover')}
        emptyLabel={t('staff.workout.autoCover')}
        id={form.coverExerciseId}
        onPick={(coverExerciseId) => change({ coverExerciseId })}
        onClear={() => change({ coverExerciseId: null })}
      />
      <BlockSections form={form} change={change} />
      {form.blocks.length > 0 && (
        <Card edge="action">
          <ListRow overline={t('staff.workout.figures')} title={showLengthAndKit(figures)} />
          <ListError path="durationMin" />
        </Card>
      )}
    </>
  );
}
