import type { OpeningInterval } from '../../../api/generated';
import { Card, DetailRow, SectionHeader } from '../../../components';
import { getIsoWeekday, listDayIntervals } from '../../../domain/outlets';
import { isDeviceZoneDifferent } from '../../../lib';
import { describeDayHours } from '../outletText';

const WEEKDAY_NAMES = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');

export function WeeklyHours({ hours, now }: { hours: OpeningInterval[]; now: Date }) {
  return (
    <>
      <SectionHeader
        title="Opening hours"
        note={isDeviceZoneDifferent(now) ? 'Auckland time' : undefined}
      />
      <Card>
        {WEEKDAY_NAMES.map((name, index) => {
          const weekday = index + 1;
          const isToday = weekday === getIsoWeekday(now);
          return (
            <DetailRow
              key={name}
              label={isToday ? `${name} (today)` : name}
              value={describeDayHours(listDayIntervals(hours, weekday))}
              valueColor={isToday ? 'primary' : undefined}
            />
          );
        })}
      </Card>
    </>
  );
}
