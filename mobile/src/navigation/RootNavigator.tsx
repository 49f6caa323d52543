import { AccountLoadingView } from '../components/app/AccountLoadingView';
import { MeContext, useMeQuery } from '../queries/useMe';
import { useRestrictionCheck } from '../queries/useRestrictionCheck';
import { useServerSync } from '../queries/useServerSync';
import { useSession } from '../queries/useSession';
import type { Gate } from './areaNavigation';
import { MemberTabs } from './MemberTabs';
import { NavigationRoot } from './NavigationRoot';
import { Stack } from './navigators';
import type { ScreenName } from './params';
import { backgroundComponents, listScreens } from './screens';

function GateStack({
  gate,
  firstScreen,
}: {
  gate: Gate;
  firstScreen: ScreenName;
}) {
  return (
    <NavigationRoot>
      <Stack.Navigator
        initialRouteName={firstScreen}
        screenOptions={{ headerShown: false }}
      >
        {listScreens(gate).map(screen => screen.element)}
      </Stack.Navigator>
    </NavigationRoot>
  );
}

function MemberBackground() {
  useServerSync();
  return backgroundComponents.map((Component, index) => (
    <Component key={index} />
  ));
}

function RestrictedNavigator() {
  useRestrictionCheck();
  return <GateStack gate="restricted" firstScreen="RestrictedAccount" />;
}

function AccountNavigator() {
  const meQuery = useMeQuery();
  const me = meQuery.data;
  if (!me) {
    return <AccountLoadingView query={meQuery} />;
  }
  return (
    <MeContext value={me}>
      {me.isOnboarded ? (
        <NavigationRoot overlay={<MemberBackground />}>
          <MemberTabs />
        </NavigationRoot>
      ) : (
        <GateStack gate="onboarding" firstScreen="Onboarding" />
      )}
    </MeContext>
  );
}

/** Each gate has its own navigation container, so no screen or sheet outlives a change of gate. */
export function RootNavigator() {
  const { isSignedIn, restriction } = useSession();
  if (!isSignedIn) {
    return <GateStack gate="signedOut" firstScreen="Welcome" />;
  }
  return restriction ? <RestrictedNavigator /> : <AccountNavigator />;
}
