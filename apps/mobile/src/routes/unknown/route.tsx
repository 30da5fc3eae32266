import { Redirect } from 'expo-router';

export function UnknownRoute() {
  return <Redirect href="/" />;
}
