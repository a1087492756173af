import { ListCard, ListRow } from '../../components';

export function MemberBenefitList() {
  return (
    <ListCard>
      <ListRow icon="car-outline" title="Book parking" subtitle="Self-park, valet and grooming" />
      <ListRow
        icon="star-four-points-outline"
        title="Earn rewards"
        subtitle="Points, vouchers and offers"
      />
      <ListRow icon="sync" title="Keep your trips" subtitle="On any phone, with email alerts" />
    </ListCard>
  );
}
