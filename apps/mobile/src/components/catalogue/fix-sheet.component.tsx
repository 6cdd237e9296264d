import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Text } from '@/components/shared/text.component';
import { CellInput } from './cell-input.component';
import type { FixableProblem } from './sheet-preview.component';

interface Props {
  problem: FixableProblem;
  onFixed: (value: string) => void;
  onClose: () => void;
}

export function FixSheet({ problem, onFixed, onClose }: Props) {
  const { t } = useTranslation('catalogue');
  const [value, setValue] = useState(problem.value);
  return (
    <Sheet
      open
      title={t('sheet.place', { row: problem.row, column: t(`fields.${problem.column}`) })}
      onClose={onClose}
      footer={<Button label={t('sheet.checkAgain')} onPress={() => onFixed(value)} />}
    >
      <Text variant="small" tone="muted" className="pb-4">
        {problem.message}
      </Text>
      <CellInput field={problem.column} value={value} onChange={setValue} />
    </Sheet>
  );
}
