import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentKind } from '#domain';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/theme';
import { ActionsSheet, ProblemsSheet, ReplacementSheet } from './editorSheets';
import { type FormProps, FormStatusContext } from './fields';
import { type FormByKind, nameOf } from './forms';
import { RivalSheet } from './RivalSheet';
import { entryState, isOffered } from './summaries';
import type { OpenItem } from './useDraft';
import { type Editor, useEditor } from './useEditor';

type Progress = Pick<Editor<unknown>, 'status' | 'uploading' | 'problems' | 'showSheet'>;

/** What stands between the coach and saving or publishing, if anything. */
function Obstacle({ status, uploading, problems, showSheet }: Progress): ReactElement | null {
  const { t } = useTranslation();
  if (uploading) return <Banner tone="soft" message={t('staff.editor.uploading')} />;
  if (Object.keys(status.errors).length > 0) {
    return <Banner tone="danger" message={t('staff.editor.checkFields')} />;
  }
  return problems.length > 0 ? (
    <Banner
      message={t('staff.editor.problems', { count: problems.length })}
      action={{ label: t('staff.editor.showProblems'), onPress: () => showSheet('problems') }}
    />
  ) : null;
}

interface Props<Kind extends ContentKind> extends OpenItem<Kind> {
  Fields: ComponentType<FormProps<FormByKind[Kind]>>;
}

/** Saving, publishing and the rest, around the fields of any kind of content. */
export function EditorFrame<Kind extends ContentKind>({
  Fields,
  ...item
}: Props<Kind>): ReactElement {
  const { t } = useTranslation();
  const { kind, entry, unsaved } = item;
  const editor = useEditor(item);
  const { form, sheet, busy, uploading } = editor;
  const [wasRestored] = useState(entry !== undefined && unsaved !== undefined);
  const state = entryState(entry, unsaved !== undefined);
  const closeSheet = (): void => editor.showSheet(null);
  // A plan leaves only when another replaces it.
  const canWithdraw = isOffered(entry) && kind !== 'plans';
  return (
    <Screen
      wide={kind === 'meal-plans'}
      backTo={`/staff/${kind}`}
      overline={`${t(`staff.kinds.${kind}.one`)} · ${t(`staff.state.${state}`)}`}
      title={nameOf(form).trim() || t(`staff.kinds.${kind}.add`)}
      actions={
        <IconButton
          glyph={Ellipsis}
          label={t('staff.editor.more')}
          onPress={() => editor.showSheet('actions')}
        />
      }
      footer={
        <>
          <Obstacle {...editor} />
          <Row>
            <Button
              grow
              kind="secondary"
              label={t('staff.editor.saveDraft')}
              disabled={busy || uploading || state !== 'unsaved'}
              onPress={editor.save}
            />
            <Button
              grow
              label={t('staff.editor.publish')}
              disabled={busy || uploading || state === 'published'}
              onPress={() => editor.publish()}
            />
          </Row>
        </>
      }
    >
      {wasRestored && unsaved && <Banner tone="soft" message={t('staff.editor.restored')} />}
      <FormStatusContext value={editor.status}>
        <Column gap={space.gutter}>
          <Fields form={form} change={editor.change} />
        </Column>
      </FormStatusContext>
      {sheet === 'actions' && (
        <ActionsSheet
          onClose={closeSheet}
          onDuplicate={editor.duplicate}
          onDiscard={(unsaved ?? entry?.draft) ? editor.discard : undefined}
          onWithdraw={canWithdraw ? editor.withdraw : undefined}
        />
      )}
      {sheet === 'problems' && <ProblemsSheet problems={editor.problems} onClose={closeSheet} />}
      {sheet === 'rival' && (
        <RivalSheet edit={editor.rivalEdit} onCombine={editor.combine} onClose={closeSheet} />
      )}
      {sheet === 'replacement' && (
        <ReplacementSheet onReplace={editor.publish} onClose={closeSheet} />
      )}
    </Screen>
  );
}
