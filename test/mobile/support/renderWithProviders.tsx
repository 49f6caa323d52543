import {
  renderAsync,
  renderHookAsync,
  waitFor,
} from '@testing-library/react-native';
import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppProviders } from '../../../mobile/src/components/app/AppProviders';
import { NavigationRoot } from '../../../mobile/src/navigation/NavigationRoot';
import { Stack } from '../../../mobile/src/navigation/navigators';
import { MeContext, useMeQuery } from '../../../mobile/src/queries/useMe';
import { useServerSync } from '../../../mobile/src/queries/useServerSync';
import { useSession } from '../../../mobile/src/queries/useSession';
import { createTestPhone, type TestPhone } from './testPhone';

interface ParentProps {
  children: ReactNode;
}

const ScreenContentContext = createContext<ReactNode>(null);

function TestScreen() {
  return useContext(ScreenContentContext);
}

function MemberScope({ children }: ParentProps) {
  const { data: me } = useMeQuery();
  useServerSync();
  return me && <MeContext value={me}>{children}</MeContext>;
}

function TestNavigator() {
  const { isSignedIn, restriction } = useSession();
  const navigator = (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="TabRoot" component={TestScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
  return isSignedIn && !restriction ? (
    <MemberScope>{navigator}</MemberScope>
  ) : (
    navigator
  );
}

function createWrapper({ dependencies }: TestPhone) {
  let isMounted = false;

  function MountProbe() {
    useEffect(() => {
      isMounted = true;
    }, []);
    return null;
  }

  function Wrapper({ children }: ParentProps) {
    return (
      <ScreenContentContext
        value={
          <>
            {children}
            <MountProbe />
          </>
        }
      >
        <AppProviders dependencies={dependencies}>
          <TestNavigator />
        </AppProviders>
      </ScreenContentContext>
    );
  }

  return {
    wrapper: Wrapper,
    waitForMount: () => waitFor(() => expect(isMounted).toBe(true)),
  };
}

/** Renders `element` as the only screen inside the app's providers. */
export async function renderWithProviders(
  element: ReactElement,
  phone = createTestPhone(),
) {
  const { wrapper, waitForMount } = createWrapper(phone);
  const view = await renderAsync(element, { wrapper });
  await waitForMount();
  return view;
}

export async function renderHookWithProviders<Result>(
  useResult: () => Result,
  phone = createTestPhone(),
) {
  const { wrapper, waitForMount } = createWrapper(phone);
  const view = await renderHookAsync(useResult, { wrapper });
  await waitForMount();
  return view;
}
