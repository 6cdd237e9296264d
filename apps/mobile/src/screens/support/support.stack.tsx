import type { SupportParams } from '@/navigation/params/support';
import type { AreaRoutes } from '@/navigation/routes';
import { CaseScreen } from './case.screen';
import { HelpScreen } from './help.screen';
import { NewCaseScreen } from './new-case.screen';
import { ReportScreen } from './report.screen';

export const supportRoutes: AreaRoutes<SupportParams> = {
  Help: { component: HelpScreen, link: 'help' },
  NewCase: { component: NewCaseScreen },
  Case: { component: CaseScreen, link: 'help/:id' },
  ReviewReport: { component: ReportScreen, link: 'review/reports/:id', access: 'reviewer' },
};
