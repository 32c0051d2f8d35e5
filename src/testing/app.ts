import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import type { ReactTestRendererNode } from 'react-test-renderer';
import { completeSignIn, leaveAccount } from '@/stores/accountLifecycle';
import { useSessionStore } from '@/stores/session';
import { type ApiMember, createMember, type MemberOptions } from '../../tools/testing/apiMember';

configure({ asyncUtilTimeout: 20_000 });

export async function signOut(): Promise<void> {
  if (useSessionStore.getState().status === 'signedIn') await leaveAccount();
}

afterAll(signOut);

export function openApp(initialUrl = '/'): void {
  renderRouter('./app', { initialUrl });
  // The router turns fake timers on, and the server is real.
  jest.useRealTimers();
}

export async function signIn(member: ApiMember): Promise<void> {
  await signOut();
  await completeSignIn(member.signIn);
}

export async function openAsMember(path: string, options?: MemberOptions): Promise<ApiMember> {
  const member = await createMember(server, options);
  await signIn(member);
  openApp(path);
  return member;
}

export const heading = (name: string | RegExp) => screen.findByRole('heading', { name });

export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  const target = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(target));
}

export async function type(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function faultsIn(node: ReactTestRendererNode, isInText: boolean): string[] {
  if (typeof node === 'string') return isInText ? [] : [`text outside <Text>: ${node}`];
  const styles = Object.keys(StyleSheet.flatten(node.props.style) ?? {});
  return [
    ...(/^[a-z]/.test(node.type) ? [`a browser's element: ${node.type}`] : []),
    ...styles.filter((name) => !(name in STYLE_ATTRIBUTES)).map((name) => `web style: ${name}`),
    ...(node.children ?? []).flatMap((child) => faultsIn(child, node.type === 'Text')),
  ];
}

/** What a browser would draw and a phone would not. The test renderer accepts all of it. */
export function webOnlyParts(): string[] {
  return [screen.toJSON() ?? []].flat().flatMap((node) => faultsIn(node, false));
}
