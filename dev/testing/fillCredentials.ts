import { fireEvent, screen } from '@testing-library/react-native';

import type { Credentials } from '@/store/session/thunks';

/** Types into the fields of the Welcome screen. */
export function fillCredentials({ email, password }: Credentials): void {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
}
