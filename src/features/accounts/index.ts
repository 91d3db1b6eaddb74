export { ResetPasswordScreen } from './ResetPasswordScreen';
export { SessionProvider, useSession } from './SessionProvider';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
export { useSignOut } from './useSignOut';
export { WelcomeScreen } from './WelcomeScreen';
