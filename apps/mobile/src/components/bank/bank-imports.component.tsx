import { sanctionsApi, settlementApi } from '@florin/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { useOnline } from '@/hooks/useOnline';
import { useService } from '@/hooks/useService';
import { useTask } from '@/hooks/useTask';
import { showDate } from '@/locales/dates';
import { showNumber } from '@/locales/numbers';
import { pickFile } from '@/platform/files';
import { ImportReport } from './import-report.component';

/** Lets a reviewer import a bank statement or a sanctions list, and shows the result. */
export function BankImports() {
  const { t } = useTranslation('bank');
  const online = useOnline();
  const { isSandbox } = useService();
  const list = useApi(sanctionsApi.get).data;
  const statement = useApiMutation(settlementApi.importStatement, { onError: 'inline' });
  const sanctions = useApiMutation(sanctionsApi.import, { onError: 'inline' });
  const pick = useTask(async (upload: typeof statement | typeof sanctions) => {
    const file = await pickFile(['*/*']);
    if (!file) return;
    statement.reset();
    sanctions.reset();
    upload.mutate({ body: file.bytes });
  });
  const disabled = !online || statement.isPending || sanctions.isPending;
  const refusal = statement.error ?? sanctions.error;
  const listInUse = list?.importedAt
    ? t('imports.sanctionsInUse', {
        names: showNumber(list.names),
        date: showDate(list.importedAt),
      })
    : list && t(isSandbox ? 'imports.sanctionsFictional' : 'imports.sanctionsNone');

  return (
    <View className="gap-3 pb-3">
      <View>
        <ListRow
          icon={FileUp}
          title={t('imports.statement')}
          subtitle={t(statement.isPending ? 'imports.busy' : 'imports.statementHint')}
          disabled={disabled}
          onPress={() => pick.mutate(statement)}
        />
        <ListRow
          icon={ShieldAlert}
          title={t('imports.sanctions')}
          subtitle={sanctions.isPending ? t('imports.busy') : listInUse}
          disabled={disabled}
          onPress={() => pick.mutate(sanctions)}
        />
      </View>
      {refusal && <Callout tone="error" title={t('imports.refused')} message={refusal.message} />}
      {statement.data && <ImportReport report={statement.data} />}
      {sanctions.data && (
        <Callout
          tone="success"
          message={t('imports.sanctionsDone', { names: showNumber(sanctions.data.names) })}
        />
      )}
    </View>
  );
}
