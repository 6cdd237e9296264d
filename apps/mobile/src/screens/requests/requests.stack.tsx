import type { RequestsParams } from '@/navigation/params/requests';
import type { AreaRoutes } from '@/navigation/routes';
import { BlockedPeopleScreen } from './blocked-people.screen';
import { NewRequestScreen } from './new-request.screen';
import { NewSplitScreen } from './new-split.screen';
import { PersonScreen } from './person.screen';
import { RequestLinkScreen, RequestScreen } from './request.screen';
import { RequestsScreen } from './requests.screen';
import { SplitScreen } from './split.screen';

export const requestsRoutes: AreaRoutes<RequestsParams> = {
  Requests: { component: RequestsScreen, link: 'requests', access: 'verified' },
  NewRequest: { component: NewRequestScreen, access: 'verified' },
  Request: { component: RequestScreen, link: 'requests/:id', access: 'verified' },
  RequestLink: { component: RequestLinkScreen, link: 'ask/:token', access: 'verified' },
  NewSplit: { component: NewSplitScreen, access: 'verified' },
  Split: { component: SplitScreen, link: 'splits/:id', access: 'verified' },
  Person: { component: PersonScreen, link: 'people/:handle', access: 'verified' },
  BlockedPeople: { component: BlockedPeopleScreen, link: 'blocked', access: 'verified' },
};
