import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { FailureCode } from '../api/api-error';

/** What the app says for each error code. */
const failureMessages: Record<FailureCode, MessageDescriptor> = {
  unreachable: msg`We cannot reach the server. Check your connection.`,
  unavailable: msg`The service is not available. Try again shortly.`,
  internal: msg`Something went wrong on our side.`,
  invalidInput: msg`Some of the details are not valid. Check them and try again.`,
  unauthenticated: msg`Your session has ended. Sign in again.`,
  forbidden: msg`Your account cannot do this.`,
  notFound: msg`It does not exist, or it is not part of your account.`,
  tooLarge: msg`This is too large to send.`,
  unsupportedMediaType: msg`This kind of file is not accepted.`,
  tooManyAttempts: msg`Too many attempts. Try again later.`,

  wrongCredentials: msg`Wrong credentials`,
  wrongCode: msg`The code is wrong or has expired. Check it, or ask for a new one.`,
  notMobileNumber: msg`Enter an Italian mobile number.`,
  weakPassword: msg`Use at least 8 characters, with at least one number.`,
  commonPassword: msg`This password is too common. Choose another.`,
  consentRequired: msg`We need your consent to create your login.`,
  alreadyRegistered: msg`This number is already registered. Go back and sign in.`,
  emailTaken: msg`This e-mail address already has a login.`,
  unknownCompany: msg`No customer has this VAT number.`,
  ambiguousCompany: msg`Several accounts have this VAT number.`,
};

/** A newer server may send a code that this build has never heard of. */
export function failureMessage(code: FailureCode): MessageDescriptor {
  return failureMessages[code] ?? failureMessages.internal;
}
