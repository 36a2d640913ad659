import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import {
  addGroceryItems,
  deleteCheckedGroceryItems,
  deleteGroceryItems,
  GROCERY_TABLES,
  listGroceryItems,
  restoreGroceryItems,
  updateGroceryItems,
} from '../database/groceryRepository';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

// More than anyone steps back, and it bounds the copies of the list in memory.
const MAXIMUM_UNDO_COUNT = 30;

export const useGroceryItems = () =>
  useDatabaseQuery({ key: ['groceryItems'], tables: GROCERY_TABLES, load: listGroceryItems });

/**
 * Returns `addToList({ entries, recipe }, { onSuccess })`. It ignores further calls until the list
 * has been read again, because a double press would double every amount.
 */
export const useAddGroceryItems = () => {
  const addItems = useDatabaseMutation(addGroceryItems);
  const { dataUpdatedAt } = useGroceryItems();
  const outdatedVersionRef = useRef(null);

  const onError = () => {
    outdatedVersionRef.current = null;
  };

  return (variables, { onSuccess }) => {
    if (outdatedVersionRef.current !== dataUpdatedAt) {
      outdatedVersionRef.current = dataUpdatedAt;
      addItems(variables, { onSuccess, onError });
    }
  };
};

/**
 * The actions of Grocery List. Each takes `{ onSuccess }` as its last parameter, and `undo`
 * reverses them one at a time while the screen is open.
 */
export const useGroceryEditor = () => {
  const [history, setHistory] = useState([]);

  const recordHistory = (write) => async (database, variables) => {
    const previousItems = await write(database, variables);
    setHistory((current) => [...current, previousItems].slice(-MAXIMUM_UNDO_COUNT));
  };

  const undo = useDatabaseMutation(async (database) => {
    const previousItems = history.at(-1);
    if (previousItems) {
      await restoreGroceryItems(database, previousItems);
      setHistory((current) => current.filter((items) => items !== previousItems));
    }
  });

  return {
    canUndo: history.length > 0,
    undo,
    addItems: useDatabaseMutation(recordHistory(addGroceryItems)),
    updateItems: useDatabaseMutation(recordHistory(updateGroceryItems)),
    deleteItems: useDatabaseMutation(recordHistory(deleteGroceryItems)),
    clearChecked: useDatabaseMutation(recordHistory(deleteCheckedGroceryItems)),
  };
};

export const useShareText = () => {
  const { sharing } = useAdapters();
  return useMutation({ mutationFn: (text) => sharing.shareText(text) }).mutate;
};
