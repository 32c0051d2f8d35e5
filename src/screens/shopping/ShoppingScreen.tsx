import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildChecklist, type ChecklistRow, weekStartOf } from '#domain';
import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useProfile, useToday } from '@/hooks/useProfile';
import { useRecords, useRecordTable } from '@/hooks/useRecords';
import { loadShoppingRecords, useRecordsStore } from '@/stores/records';
import { openPlanner } from '../eat/links';
import { useDateParam } from '../eat/useDateParam';
import { SyncNotice } from '../shell/SyncNotice';
import { ListProgress } from './checklist/ListProgress';
import { PlanChangeNotice } from './checklist/PlanChangeNotice';
import { SectionCard } from './checklist/SectionCard';
import { useHiddenRows } from './checklist/useHiddenRows';
import { UsesSheet } from './checklist/UsesSheet';
import { ItemSheet } from './ItemSheet';
import { OtherWeekRow } from './OtherWeekRow';
import { MakeFirstList } from './setup/MakeFirstList';
import { NoListYet } from './setup/NoListYet';
import { SetupSheet } from './setup/SetupSheet';
import { ShareSheet } from './ShareSheet';
import { useLineNotes } from './useLineNotes';
import { useMakeList } from './useMakeList';
import { listOfWeek } from './weekList';
import { listAsText, sectionsOf, showRange } from './wording';

function WeeksList(): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const notesOf = useLineNotes();
  const week = weekStartOf(useDateParam('week'));
  const makeList = useMakeList(week);
  const list = listOfWeek(useRecords('shoppingList'), week, useToday());
  const checklist = buildChecklist(list, useRecords('manualItem'), useRecordTable('shoppingTick'));
  const sections = sectionsOf(checklist);
  const hiding = useHiddenRows(sections.flatMap(({ rows }) => rows));
  const [sheet, setSheet] = useState<'setup' | 'share' | 'newItem' | null>(null);
  const [openRow, setOpenRow] = useState<ChecklistRow | null>(null);
  const closeSheet = (): void => setSheet(null);
  const closeRow = (): void => setOpenRow(null);

  const cards = sections.map((section) => (
    <SectionCard
      key={section.title}
      {...section}
      listId={list?.id ?? null}
      isHidden={hiding.isHidden}
      onOpen={setOpenRow}
    />
  ));
  const actions = (
    <>
      {list && (
        <IconButton
          glyph={CalendarDays}
          label={t('shopping.setup.open')}
          onPress={() => setSheet('setup')}
        />
      )}
      {sections.length > 0 && (
        <IconButton
          glyph={Share}
          label={t('shopping.share.open')}
          onPress={() => setSheet('share')}
        />
      )}
    </>
  );
  // Notices sit down here, where a signal that comes and goes can't shift the rows.
  const footer = (
    <>
      <SyncNotice />
      {list && <PlanChangeNotice list={list} onUpdate={() => void makeList(list)} />}
      <Row>
        <Button
          grow
          kind="secondary"
          glyph={Plus}
          label={t('shopping.item.add')}
          onPress={() => setSheet('newItem')}
        />
        {list ? (
          <Button
            grow
            kind="secondary"
            label={t(hiding.next === 'show' ? 'shopping.showTicked' : 'shopping.hideTicked')}
            disabled={hiding.next === null}
            onPress={hiding.toggle}
          />
        ) : (
          <MakeFirstList week={week} onMake={makeList} />
        )}
      </Row>
    </>
  );

  return (
    <Screen
      title={t('shopping.title')}
      overline={list ? showRange(list) : undefined}
      backTo="/eat"
      actions={actions}
      pinned={list && checklist.totalCount > 0 && <ListProgress checklist={checklist} />}
      footer={footer}
    >
      {!list && <NoListYet week={week} onSetUp={() => setSheet('setup')} />}
      <OtherWeekRow week={week} />
      {list?.items.length === 0 && (
        <EmptyState
          glyph={ShoppingBasket}
          title={t('shopping.empty.nothingTitle')}
          message={t('shopping.empty.nothingMessage')}
          action={{ label: t('shopping.empty.plan'), onPress: () => openPlanner(list.from) }}
        />
      )}
      <AfterFirstPaint key={list?.id} meanwhile={cards.slice(0, 1)}>
        {cards}
      </AfterFirstPaint>
      {sheet === 'setup' && (
        <SetupSheet week={week} current={list} onMake={makeList} onClose={closeSheet} />
      )}
      {sheet === 'share' && (
        <ShareSheet text={listAsText(checklist, list, units, notesOf)} onClose={closeSheet} />
      )}
      {sheet === 'newItem' && <ItemSheet row={null} onClose={closeSheet} />}
      {openRow?.manual && <ItemSheet row={openRow} onClose={closeRow} />}
      {openRow?.manual === false && <UsesSheet row={openRow} onClose={closeRow} />}
    </Screen>
  );
}

export function ShoppingScreen(): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useRecordsStore((state) => state.isLoaded);
  useEffect(() => void loadShoppingRecords(), []);
  if (isLoaded) return <WeeksList />;
  return (
    <Screen title={t('shopping.title')} backTo="/eat">
      <Skeleton />
    </Screen>
  );
}
