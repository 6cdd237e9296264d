import { toLondonDay } from '@/hooks/activity/calendar';
import { useWallets } from '@/hooks/useWallets';

/** Today in London, by the server's clock where it is known, because the phone's may be wrong. */
export const useToday = () => toLondonDay(useWallets().data?.asOf ?? new Date().toISOString());
