import type { ReviewParams } from '@/navigation/params/review';
import type { AreaStack } from '@/navigation/routes';

export const reviewStack: AreaStack<ReviewParams> = {};
