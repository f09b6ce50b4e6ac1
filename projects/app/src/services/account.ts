import { accept, refuse, type Outcome } from '@efb/shared/domain/outcome';
import type { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { auth } from './backend';
import { SERVER_UNREACHABLE } from './http';
import type { Pilot } from './savedPilot';

const WRONG_CREDENTIALS = 'Wrong e-mail or password.';
const REFUSALS: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': 'No account has that e-mail address.',
  'auth/invalid-email': 'That is not an e-mail address.',
  'auth/missing-email': 'Enter your e-mail address.',
  'auth/email-already-in-use': 'That e-mail address already has an account. Sign in instead.',
  'auth/missing-password': 'Enter your password.',
  'auth/weak-password': 'Use a password of at least 6 characters.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, then try again.',
  'auth/network-request-failed': SERVER_UNREACHABLE,
};

function worded({ code }: FirebaseError): Outcome<never> {
  return refuse(REFUSALS[code] ?? `The sign-in service refused (${code}).`);
}

export function authenticate(
  mode: 'signIn' | 'create',
  email: string,
  password: string,
): Promise<Outcome<Pilot>> {
  const request = mode === 'create' ? createUserWithEmailAndPassword : signInWithEmailAndPassword;
  return request(auth, email, password).then(({ user }) => accept({ uid: user.uid, email }), worded);
}

export function sendResetLink(email: string): Promise<Outcome<void>> {
  return sendPasswordResetEmail(auth, email).then(accept, worded);
}

export function endAuthSession(): Promise<void> {
  return signOut(auth);
}

export function watchSignedInUid(onChange: (uid: string | undefined) => void): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid));
}

export async function idToken(renew: boolean): Promise<string | undefined> {
  await auth.authStateReady();
  return auth.currentUser?.getIdToken(renew).catch((error: FirebaseError) => {
    if (error.code === 'auth/network-request-failed') throw error;
    return undefined;
  });
}
