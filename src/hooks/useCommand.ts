import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageWriteError } from '../database/errors';
import type { Command } from '../store/types';
import { useAppDispatch } from './useAppDispatch';
import { useNotice } from './useNotice';
import { useServices } from './useServices';

type CommandResult<Value> =
  { readonly ok: true; readonly value: Value } | { readonly ok: false };

type RunCommand = <Value>(command: Command<Value>) => CommandResult<Value>;

/**
 * Returns `runCommand`, which dispatches a command. If the write fails, it shows a notice
 * and returns `ok: false`, so that the caller keeps its form open.
 */
export function useCommand(): RunCommand {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const services = useServices();
  return useCallback<RunCommand>(
    command => {
      try {
        return { ok: true, value: dispatch(command) };
      } catch (error) {
        if (!(error instanceof StorageWriteError)) {
          throw error;
        }
        services.logError('Command failed to write to storage', error);
        showNotice({ message: t('common.writeFailed') });
        return { ok: false };
      }
    },
    [dispatch, services, showNotice, t],
  );
}
