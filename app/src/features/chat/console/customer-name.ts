import type { User } from '@telecom/contract/features/accounts/schemas';
import { formatPhone } from '@telecom/contract/phone';

export function customerName({
  email,
  phone,
  companyName,
}: Pick<User, 'email' | 'phone' | 'companyName'>) {
  return email ?? (phone ? formatPhone(phone) : companyName);
}
