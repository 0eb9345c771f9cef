import { act, renderHook } from '@testing-library/react-native';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useSaveAndLeave } from '../src/ui/forms/use-save-and-leave';
import '../src/i18n/i18n';

jest.mock('expo-router', () => ({ useRouter: jest.fn() }));

test('a second tap on Save, while the editor slides away, neither saves nor goes back again', async () => {
  const back = jest.fn();
  const write = jest.fn(async () => {});
  jest.mocked(useRouter).mockReturnValue({ canGoBack: () => true, back });
  const { result } = renderHook(() => useSaveAndLeave(useForm({ defaultValues: { name: 'Ana' } }), '/', write));
  await act(() => result.current.submit());
  await act(() => result.current.submit());
  expect([write.mock.calls, back.mock.calls]).toEqual([[[{ name: 'Ana' }]], [[]]]);
});
