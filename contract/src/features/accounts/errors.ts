export const accountErrors = {
  wrongCredentials: [401, 'Wrong credentials'],
  wrongCode: [401, 'The code is wrong or has expired.'],
  notMobileNumber: [400, 'This is not an Italian mobile number.'],
  weakPassword: [400, 'A password needs at least 8 characters and a number.'],
  commonPassword: [400, 'This password is too common.'],
  consentRequired: [400, 'Consent is needed to create a login.'],
  alreadyRegistered: [409, 'This number is already registered.'],
  emailTaken: [409, 'This e-mail address already has a login.'],
  unknownCompany: [404, 'No customer has this VAT number.'],
  ambiguousCompany: [409, 'Several accounts have this VAT number: give the billing account too.'],
} as const;
