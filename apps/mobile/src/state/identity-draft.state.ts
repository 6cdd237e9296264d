import type { KycDetails } from '@florin/contract';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { reopenPhoto, takePendingPhoto } from '@/platform/camera';
import type { Photo } from '@/platform/camera.types';
import { secrets } from '@/platform/storage';
import { currentSession, useSession } from './session.state';

const DRAFT = 'florin.identity-draft';

export type FormPurpose = 'identity' | 'details';
export type PhotoName = 'document' | 'selfie';
/** As typed, so the date of birth may be in any form. */
export type Answers = KycDetails & Partial<Record<PhotoName, Photo>>;

interface Draft {
  purpose: FormPurpose;
  /** The photo that the camera was opened for. */
  question: PhotoName;
  answers: Answers;
}

/** The form that was restored after Android killed the app. It is kept until its screen closes. */
export const useResumedDraft = create<{ draft: Draft | null }>(() => ({ draft: null }));

/** Android may kill the app to make room for the camera, so the form is stored while that is open. */
export async function keepDraftDuring<T>(draft: Draft, openCamera: () => Promise<T>) {
  if (Platform.OS !== 'android') return openCamera();
  await secrets.setItem(DRAFT, JSON.stringify({ ...draft, userId: currentSession()?.user.id }));
  return openCamera().finally(() => secrets.removeItem(DRAFT));
}

/** Returns and deletes the stored draft, adding the photo taken while the app was not running. */
export async function takeStoredDraft(): Promise<Draft | undefined> {
  const stored = await secrets.getItem(DRAFT);
  if (!stored) return undefined;
  await secrets.removeItem(DRAFT);
  const { userId, ...draft } = JSON.parse(stored) as Draft & { userId?: string };
  const { answers, question } = draft;
  answers.document &&= reopenPhoto(answers.document.uri);
  answers.selfie &&= reopenPhoto(answers.selfie.uri);
  const taken = await takePendingPhoto().catch(() => undefined);
  if (taken) {
    answers[question]?.discard();
    answers[question] = taken;
  }
  if (userId === currentSession()?.user.id) return draft;
  discardPhotos(answers);
  return undefined;
}

/** Identity photos do not stay on the device, whether they were sent or not. */
export function discardPhotos({ document, selfie }: Answers) {
  document?.discard();
  selfie?.discard();
}

// Once the session has ended, taking the draft deletes it and its photos.
useSession.subscribe((now, before) => {
  if (now.ending && !before.ending) void takeStoredDraft().catch(() => undefined);
});
