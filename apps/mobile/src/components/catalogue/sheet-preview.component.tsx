import type { ImportResult, SheetProblem } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/shared/badge.component';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { FieldChanges } from './field-changes.component';
import { Tallies } from './tallies.component';

const SHOWN = 100;

interface Props {
  preview: ImportResult;
  onFix: (problem: SheetProblem) => void;
}

export function SheetPreview({ preview, onFix }: Props) {
  const { t } = useTranslation('catalogue');
  const { problems, problemCount, changes, ignoredColumns, created, updated } = preview;
  const more = (total: number) =>
    total > SHOWN && (
      <Text variant="small" tone="muted" className="pt-3">
        {t('sheet.more', { count: total - SHOWN })}
      </Text>
    );

  return (
    <>
      <Tallies
        tallies={(['created', 'updated', 'unchanged'] as const).map(outcome => ({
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
      {problemCount > 0 && (
        <Section title={t('sheet.problems', { count: problemCount })}>
          <Text variant="small" tone="muted">
            {t('sheet.problemsHelp')}
          </Text>
          {problems.slice(0, SHOWN).map((problem, index) => (
            <ListRow
              key={index}
              tone="negative"
              title={t(problem.column ? 'sheet.place' : 'sheet.row', {
                row: problem.row,
                column: problem.column ?? '',
              })}
              subtitle={[
                problem.value && t('sheet.holds', { value: problem.value }),
                problem.message,
              ]
                .filter(Boolean)
                .join('\n')}
              trailing={problem.column && <Badge label={t('sheet.fix')} tone="link" />}
              onPress={problem.column ? () => onFix(problem) : undefined}
            />
          ))}
          {more(problemCount)}
        </Section>
      )}
      {changes.length > 0 && (
        <Section title={t('sheet.changes')}>
          {changes.slice(0, SHOWN).map(change => (
            <View key={change.row} className="gap-0.5 border-b border-rule py-3">
              <View className="flex-row items-start gap-3">
                <Text variant="strong" className="flex-1">
                  {change.title}
                </Text>
                {change.created && <Badge label={t('sheet.created')} tone="positive" />}
              </View>
              <FieldChanges changes={change.changes} />
            </View>
          ))}
          {more(created + updated)}
        </Section>
      )}
      {changes.length + problemCount === 0 && (
        <Callout tone="success" className="mt-4" message={t('sheet.nothing')} />
      )}
    </>
  );
}
