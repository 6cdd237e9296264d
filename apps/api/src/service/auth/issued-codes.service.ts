import { inLondon } from '#lib/time/clock';

// The operator can issue a recovery code to someone who has lost theirs. The user's own code keeps
// working alongside it.

export { deleteIssuedCode, findIssuedCode, saveIssuedCode } from './issued-codes.repository';

export const formatUsableTime = ({ usableAt }: { usableAt: Date }) =>
  inLondon(usableAt).toFormat("HH:mm 'on' d MMMM yyyy '(London time)'");
