import { ActivityLog } from '@/components/activity/activity-log.component';

export const ActivityScreen = () => <ActivityLog />;
