import type { AccessRequirements } from '@/navigation/routes';
import { useUser } from '@/state/session.state';
import { useService } from './useService';

/** Says whether the user may enter a part of the app, must verify first, or should not see it. */
export function useAccess() {
  const { role, country, kycStatus } = useUser();
  const { has } = useService();

  return ({ access, feature }: AccessRequirements): 'open' | 'verify' | 'hidden' => {
    if (feature && !has(feature)) return 'hidden';
    if (access === 'reviewer') return role === 'reviewer' ? 'open' : 'hidden';
    if (access === 'uk' && country !== 'GB') return 'hidden';
    return access && kycStatus !== 'passed' ? 'verify' : 'open';
  };
}
