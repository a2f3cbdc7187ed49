import { act, renderHook } from '@testing-library/react-native';
import useSaveAction from '../../src/hooks/useSaveAction';

test('ignores a second call in the same frame', async () => {
  const action = jest.fn().mockResolvedValue();
  const { result } = renderHook(() => useSaveAction(action));

  await act(() => Promise.all([result.current.save(), result.current.save()]));

  expect(action).toHaveBeenCalledTimes(1);
});

test('reports a failure until a later call succeeds', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const action = jest.fn().mockRejectedValueOnce(new Error('disk is full'));
  const { result } = renderHook(() => useSaveAction(action));

  await act(() => result.current.save());
  expect(result.current.hasSaveFailed).toBe(true);

  await act(() => result.current.save());
  expect(result.current.hasSaveFailed).toBe(false);
});
