import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from './fields';

interface Titled {
  title: string;
  summary: string;
}

interface Props {
  form: Titled;
  change: (changed: Partial<Titled>) => void;
}

export function TitleFields({ form, change }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        path="title"
        label={t('staff.editor.title')}
        value={form.title}
        onChangeText={(title) => change({ title })}
      />
      <FormText
        multiline
        path="summary"
        label={t('staff.editor.summary')}
        value={form.summary}
        onChangeText={(summary) => change({ summary })}
      />
    </>
  );
}
