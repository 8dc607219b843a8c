import {
  Avatar,
  Column,
  Row,
  SkeletonBlock,
  SkeletonList,
  Typography,
} from '../../components';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { radii, sizes } from '../../themes';
import { joinDetails } from '../../utils/text';
import { CallButton } from '../common/CallButton';

interface PersonHeadingProps {
  person: { fullName: string; trade: string; company: string };
  /** Null hides the call button. */
  mobile: string | null;
}

export function PersonHeading({ person, mobile }: PersonHeadingProps) {
  const isCompact = useIsCompactLayout();
  return (
    <Row gap="md">
      {!isCompact && <Avatar name={person.fullName} tone="success" />}
      <Column fills>
        <Typography role="heading" variant="heading">
          {person.fullName}
        </Typography>
        <Typography variant="secondary" color="textSecondary">
          {joinDetails(person.trade, person.company)}
        </Typography>
      </Column>
      {mobile && <CallButton name={person.fullName} mobile={mobile} />}
    </Row>
  );
}

/** The loading state of a screen that starts with a `PersonHeading`. */
export function PersonSkeleton() {
  return (
    <>
      <Row gap="md">
        <SkeletonBlock
          height={sizes.tile}
          width={sizes.tile}
          radius={radii.full}
        />
        <Column fills gap="sm">
          <SkeletonBlock height={20} width="50%" />
          <SkeletonBlock height={14} width="70%" />
        </Column>
      </Row>
      <SkeletonBlock height={sizes.button} radius={radii.banner} />
      <SkeletonList />
    </>
  );
}
