import { create } from 'zustand';

type PurchaseChoice = 'success' | 'pending' | 'failure' | 'cancel';

interface PurchaseDialog {
  description: string;
  selectChoice: (choice: PurchaseChoice) => void;
}

/** Null while the dialog is closed. */
export const usePurchaseDialog = create<PurchaseDialog | null>(() => null);

export async function requestPurchaseChoice(description: string): Promise<PurchaseChoice> {
  const choice = await new Promise<PurchaseChoice>((resolve) =>
    usePurchaseDialog.setState({ description, selectChoice: resolve }),
  );
  usePurchaseDialog.setState(null);
  return choice;
}
