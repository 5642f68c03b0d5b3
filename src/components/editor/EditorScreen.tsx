import type {PropsWithChildren, ReactNode} from 'react';
import {DiscardGuard} from '../common';
import {DetailScreen, ScrollContent} from '../layout';
import {EditorNotices} from './EditorNotices';

type Props = PropsWithChildren<{
  form: {hasUnsavedChanges: boolean; isRestored: boolean};
  title: string;
  actions?: ReactNode;
  /** False hides `footer`, and lets the operator leave without a prompt. */
  canEdit: boolean;
  footer: ReactNode;
  sheets?: ReactNode;
  isDeleted?: boolean;
  /** From `useEditorExit`. */
  isClosing: boolean;
  /** False leaves out the close button of the wide layout. */
  isEditor?: boolean;
  /** A new value resets the scroll offset and the focus. */
  contentKey?: string;
}>;

export function EditorScreen({
  form,
  canEdit,
  footer,
  sheets,
  isDeleted,
  isClosing,
  isEditor = true,
  contentKey,
  children,
  ...screenProps
}: Props) {
  return (
    <DetailScreen
      {...screenProps}
      isEditor={isEditor}
      footer={canEdit && footer}
    >
      <ScrollContent key={contentKey}>
        <EditorNotices
          isDraftRestored={form.isRestored}
          isDeleted={isDeleted && !isClosing}
        />
        {children}
      </ScrollContent>
      {sheets}
      <DiscardGuard
        hasUnsavedChanges={form.hasUnsavedChanges && canEdit && !isClosing}
      />
    </DetailScreen>
  );
}
