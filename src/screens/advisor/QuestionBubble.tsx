import { MessageBubble } from '@components';
import type { ChatMessage, Motorcycle } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import type { ReactNode } from 'react';

type QuestionBubbleProps = Pick<
  ChatMessage,
  'text' | 'motorcycleId' | 'createdAt'
> & { garage: Motorcycle[] };

export function QuestionBubble({
  text,
  motorcycleId,
  createdAt,
  garage,
}: QuestionBubbleProps): ReactNode {
  const when = useDateFormat().dayAndTime(createdAt, 'brief');
  const plate = garage.find(({ id }) => id === motorcycleId)?.plate;
  return (
    <MessageBubble
      text={text}
      isMine
      caption={plate ? `${plate} · ${when}` : when}
    />
  );
}
