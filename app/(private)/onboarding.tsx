// AccountGate shows Onboarding for as long as it is needed, so this route is reached only afterwards.
import { Redirect } from 'expo-router';

export default function Onboarded() {
  return <Redirect href="/" />;
}
