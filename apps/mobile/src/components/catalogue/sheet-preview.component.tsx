import type { ImportResult, OfferField, SheetProblem } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/shared/badge.component';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { Toggle } from '@/components/shared/toggle.component';
import { FieldChanges } from './field-changes.component';
import { CountStrip } from './count-strip.component';

const MAX_LISTED = 100;

export type FixableProblem = SheetProblem & { column: OfferField };

interface Props {
  preview: ImportResult;
  skipsConflicts: boolean;
  onSkipConflicts: (skips: boolean) => void;
  onFix: (problem: FixableProblem) => void;
}

export function SheetPreview({ preview, skipsConflicts, onSkipConflicts, onFix }: Props) {
  const { t } = useTranslation('catalogue');
  const { changes, conflicts, conflictCount, ignoredColumns, created, updated } = preview;
  // Conflicts have a section of their own.
  const conflictRows = new Set(conflicts.map(({ row }) => row));
  const problems = preview.problems.filter(
    ({ row, column }) => column !== 'revision' || !conflictRows.has(row),
  );
  const problemCount = preview.problemCount - (skipsConflicts ? 0 : conflictCount);

  return (
    <>
      <CountStrip
        counts={(['created', 'updated', 'unchanged'] as const).map(outcome => ({
          label: t(`sheet.${outcome}`),
          count: preview[outcome],
        }))}
      />
      {ignoredColumns.length > 0 && (
        <Callout
          tone="warning"
          className="mt-4"
          message={t('sheet.ignored', { columns: ignoredColumns.join(', ') })}
        />
      )}
      {conflictCount > 0 && (
        <Section title={t('sheet.conflicts', { count: conflictCount })}>
          <Text variant="small" tone="muted">
            {t('sheet.conflictsHelp')}
          </Text>
          <Toggle
            label={t('sheet.skipConflicts', { count: conflictCount })}
            value={skipsConflicts}
            onChange={onSkipConflicts}
          />
          <ChangedRows rows={conflicts} total={conflictCount} />
        </Section>
      )}
      {problemCount > 0 && (
        <Section title={t('sheet.problems', { count: problemCount })}>
          <Text variant="small" tone="muted">
            {t('sheet.problemsHelp')}
          </Text>
          {problems.slice(0, MAX_LISTED).map((problem, index) => (
            <ProblemRow key={index} problem={problem} onFix={onFix} />
          ))}
          <More total={problemCount} />
        </Section>
      )}
      {changes.length > 0 && (
        <Section title={t('sheet.changes')}>
          <ChangedRows rows={changes} total={created + updated} />
        </Section>
      )}
      {changes.length + problemCount + conflictCount === 0 && (
        <Callout tone="success" className="mt-4" message={t('sheet.nothing')} />
      )}
    </>
  );
}

function ProblemRow({ problem, onFix }: { problem: SheetProblem } & Pick<Props, 'onFix'>) {
  const { t } = useTranslation('catalogue');
  const { row, column, value, message } = problem;
  const fixable = column && column !== 'revision' ? { ...problem, column } : undefined;
  return (
    <ListRow
      tone="negative"
      title={
        column ? t('sheet.place', { row, column: t(`fields.${column}`) }) : t('sheet.row', { row })
      }
      subtitle={[value && t('sheet.holds', { value }), message].filter(Boolean).join('\n')}
      trailing={fixable && <Badge label={t('sheet.fix')} tone="link" />}
      onPress={fixable && (() => onFix(fixable))}
    />
  );
}

type ChangedRow = ImportResult['conflicts'][number] & { created?: boolean };

function ChangedRows({ rows, total }: { rows: ChangedRow[]; total: number }) {
  const { t } = useTranslation('catalogue');
  return (
    <>
      {rows.slice(0, MAX_LISTED).map(({ row, title, created, changes }) => (
        <View key={row} className="gap-0.5 border-b border-rule py-3">
          <View className="flex-row items-start gap-3">
            <Text variant="strong" className="flex-1">
              {title}
            </Text>
            {created && <Badge label={t('sheet.created')} tone="positive" />}
          </View>
          <FieldChanges changes={changes} />
        </View>
      ))}
      <More total={total} />
    </>
  );
}

function More({ total }: { total: number }) {
  const { t } = useTranslation('catalogue');
  if (total <= MAX_LISTED) return null;
  return (
    <Text variant="small" tone="muted" className="pt-3">
      {t('sheet.more', { count: total - MAX_LISTED })}
    </Text>
  );
}
