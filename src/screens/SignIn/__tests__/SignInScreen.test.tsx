import { fireEvent, screen } from '@testing-library/react-native';

import { RuntimeContext } from '@/hooks/useRuntime';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { SignInScreen } from '../SignInScreen';

function renderSignInScreen({ failure = null, notice = null }) {
  const signIn = jest.fn(async () => failure);
  renderComponent(
    <RuntimeContext value={{ signIn }}>
      <SignInScreen notice={notice} />
    </RuntimeContext>,
  );
  return signIn;
}

function submitForm(email, password) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
}

describe('SignInScreen', () => {
  it('shows a message after too many attempts', async () => {
    renderSignInScreen({ failure: 'tooManyAttempts' });
    submitForm('sam@example.com', 'secret');
    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });

  it('trims the email but not the password', async () => {
    const signIn = renderSignInScreen({ failure: 'wrongCredentials' });
    submitForm(' sam@example.com ', ' secret ');
    await screen.findByText('Wrong credentials');
    expect(signIn).toHaveBeenCalledWith('sam@example.com', ' secret ');
  });

  it('rejects a malformed email without a request', async () => {
    const signIn = renderSignInScreen({});
    submitForm('sam', 'secret');
    expect(await screen.findByText('This doesn’t look like an email address.')).toBeOnTheScreen();
    expect(signIn).not.toHaveBeenCalled();
  });

  it('shows the notice of a forced sign-out', () => {
    renderSignInScreen({ notice: 'sessionEnded' });
    expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  });

  it('marks the fields for password autofill', () => {
    renderSignInScreen({});
    expect(screen.getByLabelText('Email')).toHaveProp('autoComplete', 'username');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
  });
});
