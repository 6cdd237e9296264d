import { MAX_SHEET_ROWS } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FixSheet } from '@/components/catalogue/fix-sheet.component';
import { SheetPreview, type FixableProblem } from '@/components/catalogue/sheet-preview.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Screen } from '@/components/shared/screen.component';
import { SkeletonRows } from '@/components/shared/skeleton.component';
import { Timeline } from '@/components/shared/timeline.component';
import { MAX_SHEET_MEGABYTES, useSheetImport } from '@/hooks/catalogue/useSheetImport';
import { showNumber } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notice.state';

export function ImportScreen({ navigation }: ScreenProps<'CatalogueImport'>) {
  const { t } = useTranslation(['catalogue', 'common']);
  const [fixing, setFixing] = useState<FixableProblem>();
  const sheet = useSheetImport(({ created, updated }) => {
    notify({ message: t('sheet.done', { count: created + updated }), tone: 'success' });
    navigation.popTo('Catalogue');
  });
  const { draft, preview } = sheet;
  const result = preview.data;
  const toSave = result?.problemCount === 0 ? result.created + result.updated : 0;
  const limits = { rows: showNumber(MAX_SHEET_ROWS), megabytes: MAX_SHEET_MEGABYTES };
  const fixed = draft?.corrections.length ?? 0;

  const footer = (
    <>
      {toSave > 0 && (
        <Button
          label={t('sheet.apply', { count: toSave })}
          busy={sheet.isSaving}
          onPress={sheet.save}
        />
      )}
      <Button
        label={draft ? t('sheet.pickAnother') : t('sheet.pick')}
        variant={draft ? 'secondary' : 'primary'}
        disabled={sheet.isSaving}
        onPress={sheet.pick}
      />
    </>
  );

  return (
    <Screen
      title={t('sheet.title')}
      subtitle={draft?.file.name ?? t('sheet.subtitle')}
      footer={footer}
    >
      {!draft && (
        <Timeline
          steps={(['export', 'edit', 'check'] as const).map(step => ({
            title: t(`sheet.steps.${step}`),
            detail: t(`sheet.steps.${step}Detail`, limits),
          }))}
        />
      )}
      {fixed > 0 && <Callout message={t('sheet.fixed', { count: fixed })} />}
      {preview.isPending && <SkeletonRows />}
      {preview.error && (
        <Callout
          tone="error"
          title={t('sheet.unreadable')}
          message={preview.error.message}
          action={
            preview.error.isFinal
              ? undefined
              : { label: t('common:tryAgain'), onPress: sheet.check }
          }
        />
      )}
      {result && (
        <SheetPreview
          preview={result}
          skipsConflicts={draft?.skipConflicts ?? false}
          onSkipConflicts={sheet.skipConflicts}
          onFix={setFixing}
        />
      )}
      {fixing && (
        <FixSheet
          problem={fixing}
          onClose={() => setFixing(undefined)}
          onFixed={value => {
            setFixing(undefined);
            sheet.fix({ row: fixing.row, column: fixing.column, value });
          }}
        />
      )}
    </Screen>
  );
}
