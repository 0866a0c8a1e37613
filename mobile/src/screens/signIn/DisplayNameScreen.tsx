import { DisplayNameForm } from './DisplayNameForm';
import { SignInLayout } from './SignInLayout';

export function DisplayNameScreen() {
  return (
    <SignInLayout
      title="What’s your name?"
      message="Your ward’s admins will see it, and it appears on any announcement you write."
    >
      <DisplayNameForm submitLabel="Continue" />
    </SignInLayout>
  );
}
