import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LEVELS } from '#domain';
import { Button } from '@/components/Button';
import { ChooseOne } from '@/components/Choose';
import { Field } from '@/components/Field';
import { ListRow } from '@/components/ListRow';
import { Segments } from '@/components/Segments';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useContent } from '@/hooks/useContent';
import { useExerciseLibrary } from '@/hooks/useTraining';
import { FieldRow, FormNumber, useFieldError } from '../editor/fields';
import { FoldingCard } from '../editor/FoldingCard';
import { listEdits } from '../editor/listEdits';
import { PickedField } from '../editor/PickedField';
import { Picker } from '../editor/Picker';
import { RowTools } from '../editor/RowTools';
import {
  beginnerDose,
  type BlockForm,
  type ExerciseChoice,
  standInsAfterChange,
} from './workoutForm';

const MEASURES = ['reps', 'time'] as const;

interface BlockProps {
  block: BlockForm;
  index: number;
  onChange: (changed: Partial<BlockForm>) => void;
}

function DoseFields({ block, index, onChange }: BlockProps): ReactElement {
  const { t } = useTranslation();
  const beginner = beginnerDose(block);
  const number = (field: 'sets' | 'reps' | 'repsMax' | 'workSec' | 'restSec'): ReactElement => (
    <FormNumber
      key={field}
      path={`blocks.${index}.${field}`}
      label={t(`staff.workout.dose.${field}`)}
      unit={field.endsWith('Sec') ? t('staff.workout.secondsUnit') : undefined}
      value={block[field]}
      onChangeText={(text) => onChange({ [field]: text })}
    />
  );
  return (
    <>
      <Segments
        label={t('staff.workout.measure')}
        options={MEASURES}
        labelOf={(measure) => t(`staff.workout.measures.${measure}`)}
        value={block.measure}
        onChange={(measure) => onChange({ measure })}
      />
      <FieldRow>
        {block.measure === 'reps' ? [number('reps'), number('repsMax')] : number('workSec')}
      </FieldRow>
      <FieldRow>{[number('sets'), number('restSec')]}</FieldRow>
      {beginner && (
        <Text variant="small" tone="faint">
          {t('staff.workout.forBeginners', {
            dose: t(`staff.workout.doseBy.${block.measure}`, {
              ...beginner,
              reps: `${beginner.reps}–${beginner.repsMax}`,
            }),
          })}
        </Text>
      )}
    </>
  );
}

interface ExerciseProps extends BlockProps {
  onUndoChoice: (made: ExerciseChoice, earlier: ExerciseChoice) => void;
}

function ExerciseField({ block, onChange, onUndoChoice }: ExerciseProps): ReactElement {
  const { t } = useTranslation();
  const library = useExerciseLibrary();
  const { exerciseId, alternativeIds } = block;

  function pick(id: string): void {
    const next = library.byId.get(id);
    const kept = next ? standInsAfterChange(block, next, library) : alternativeIds;
    const made = { exerciseId: id, alternativeIds: kept };
    onChange(made);
    const count = alternativeIds.filter((other) => other !== id).length - kept.length;
    if (count === 0) return;
    showToast(t('staff.workout.standInsDropped', { count }), {
      tone: 'soft',
      onUndo: () => onUndoChoice(made, { exerciseId, alternativeIds }),
    });
  }

  return (
    <PickedField
      kind="exercises"
      label={t('staff.workout.exercise')}
      id={exerciseId}
      onPick={pick}
    />
  );
}

function StandIns({ block, index, onChange }: BlockProps): ReactElement {
  const { t } = useTranslation();
  const { byId } = useContent('exercises');
  const [picking, setPicking] = useState(false);
  const ids = block.alternativeIds;
  const edits = listEdits(ids, (edit) => onChange({ alternativeIds: [...new Set(edit(ids))] }));
  const pattern = byId.get(block.exerciseId)?.pattern;
  return (
    <Field
      label={t('staff.workout.standIns')}
      hint={t('staff.workout.standInsHint')}
      error={useFieldError(`blocks.${index}.alternativeIds`)}
    >
      {ids.map((id, at) => {
        const { name = '', withdrawn } = byId.get(id) ?? {};
        return (
          <ListRow
            key={id}
            title={name}
            detail={withdrawn && t('staff.state.withdrawn')}
            tone="soft"
            trailing={
              <RowTools
                name={name}
                onUp={at > 0 ? () => edits.swap(at, at - 1) : undefined}
                onRemove={() => edits.remove(at, name)}
              />
            }
          />
        );
      })}
      <Button
        compact
        kind="secondary"
        glyph={Plus}
        label={t('staff.workout.addStandIn')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Picker
          kind="exercises"
          title={t('staff.workout.addStandIn')}
          suggest={(items, query) =>
            query ? [] : items.filter((item) => item.pattern === pattern)
          }
          onPick={({ id }) => edits.insert(ids.length, id)}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

interface Props extends ExerciseProps {
  inCircuit: boolean;
  canJoin: boolean;
  open: boolean;
  onOpenChange: (open: boolean) => void;
  /** The buttons that move and remove it. */
  tools: (name: string) => ReactNode;
}

export function BlockCard({
  inCircuit,
  canJoin,
  open,
  onOpenChange,
  tools,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const { block, index, onChange } = props;
  const { byId } = useContent('exercises');
  const exercise = byId.get(block.exerciseId);
  const name = exercise?.name ?? '';
  const reps = [block.reps, block.repsMax].filter(Boolean).join('–');
  const withdrawn = [block.exerciseId, ...block.alternativeIds].flatMap((id) => {
    const used = byId.get(id);
    return used?.withdrawn ? [t('staff.workout.withdrawn', { name: used.name })] : [];
  });
  const dose = t(`staff.workout.doseBy.${block.measure}`, { ...block, reps });
  const detail = [dose, ...withdrawn].join(' · ');
  const overline = inCircuit ? 'staff.workout.blockInCircuit' : 'staff.workout.block';
  return (
    <FoldingCard
      summary={{ id: block.exerciseId, title: name, detail, pictureKey: exercise?.posterKey }}
      overline={t(overline, { number: index + 1 })}
      paths={[`blocks.${index}`]}
      {...{ open, onOpenChange }}
    >
      <DoseFields {...props} />
      {canJoin && (
        <SwitchRow
          title={t('staff.workout.joins')}
          detail={t('staff.workout.joinsDetail')}
          value={block.joinsPrevious}
          onChange={(joinsPrevious) => onChange({ joinsPrevious })}
        />
      )}
      <ChooseOne
        label={t('staff.workout.minLevel')}
        options={LEVELS}
        labelOf={(level) => t(`words.level.${level}`)}
        value={block.minLevel}
        onChange={(minLevel) => onChange({ minLevel })}
      />
      <ExerciseField {...props} />
      <StandIns {...props} />
      {tools(name)}
    </FoldingCard>
  );
}
