import { disconnectBroker, eraseAllData } from '../../../state/connection';

/** The two actions that delete data, each with its confirmation and its result. */
export const DELETIONS = {
  disconnect: {
    deleteData: disconnectBroker,
    confirmation: {
      title: 'Disconnect from IG?',
      message:
        'Your login and IG’s figures are deleted from this phone and its widgets. Your covers, plans and rates stay. Nothing changes at IG.',
      confirmLabel: 'Disconnect',
    },
    result: {
      title: 'Disconnected from IG',
      message:
        'Your login and IG’s figures are deleted. Your covers, plans and rates are kept for when you connect again.',
    },
  },
  erase: {
    deleteData: eraseAllData,
    confirmation: {
      title: 'Erase all data?',
      message:
        'Deletes your login, covers, plans, rates, scenarios and settings, for every account. IG can’t give them back, so back up first.',
      confirmLabel: 'Erase',
    },
    result: {
      title: 'All data erased',
      message: 'Nothing of yours is left in the app. Backup files you saved are untouched.',
    },
  },
};

export type DeletionKind = keyof typeof DELETIONS;
