import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface SheetOptions<Result> {
  title: string;
  message?: string;
  renderContent: (closeSheet: (result?: Result) => void) => ReactNode;
}

export interface OpenSheet {
  id: number;
  title: string;
  message?: string;
  content: ReactNode;
  /** True while the sheet animates out. */
  isClosing: boolean;
  dismissSheet: () => void;
}

export const useSheetStore = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

let nextSheetId = 1;

/** Shows a bottom sheet. Resolves with the value passed to closeSheet, or with undefined when the grower dismisses it. */
export function showSheet<Result>({
  title,
  message,
  renderContent,
}: SheetOptions<Result>): Promise<Result | undefined> {
  // A double tap on the control that opens a sheet must not stack two of them.
  const isAlreadyOpen = useSheetStore.getState().sheets.some((sheet) => sheet.title === title && !sheet.isClosing);
  if (isAlreadyOpen) return Promise.resolve(undefined);

  Keyboard.dismiss();
  const id = nextSheetId++;
  return new Promise((resolve) => {
    function closeSheet(result?: Result): void {
      useSheetStore.setState(({ sheets }) => ({
        sheets: sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
      }));
      resolve(result);
    }

    const sheet = {
      id,
      title,
      message,
      content: renderContent(closeSheet),
      isClosing: false,
      dismissSheet: () => closeSheet(),
    };
    useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
}

export function removeSheet(id: number): void {
  useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
}
