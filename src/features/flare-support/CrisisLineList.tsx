import { ListGroup, ListRow, showToast } from '@/design-system';
import { useServices } from '@/services';

// The server's replies name each as "<phoneNumber> in <region>".
const CRISIS_LINES = [
  { phoneNumber: '116 123', region: 'the UK and Ireland' },
  { phoneNumber: '988', region: 'the US and Canada' },
  { phoneNumber: '13 11 14', region: 'Australia' },
];

/** A row that opens the dialler for each crisis line in `replyText`. */
export function CrisisLineList({ replyText }: { replyText: string }) {
  const { openUrl } = useServices();
  const crisisLines = CRISIS_LINES.filter(({ phoneNumber, region }) =>
    replyText.includes(`${phoneNumber} in ${region}`),
  );
  if (crisisLines.length === 0) return null;

  function dialNumber(phoneNumber: string) {
    openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`).catch(() =>
      showToast(`The call didn't start. You can dial ${phoneNumber} from any phone.`),
    );
  }

  return (
    <ListGroup>
      {crisisLines.map(({ phoneNumber, region }) => (
        <ListRow
          key={phoneNumber}
          icon="call"
          title={`Call ${phoneNumber}`}
          subtitle={`In ${region}`}
          onPress={() => dialNumber(phoneNumber)}
        />
      ))}
    </ListGroup>
  );
}
