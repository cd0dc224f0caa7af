import {SignInScreen} from '../../screens/account/SignInScreen';
import {JoinScreen} from '../../screens/join/JoinScreen';
import type {StackRoutes} from '../stackRoute';

declare module '../../hooks/useAppNavigation' {
  interface Routes {
    Join: {token: string; server?: string};
  }
}

export const cloudRoutes: StackRoutes = {
  SignIn: {path: 'sign-in', screen: SignInScreen},
  Join: {path: 'join/:token', screen: JoinScreen},
};
