import { type Holidays, type Region, showCount } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { type HolidayRegion, holidaysPath } from "../../api/calendar";
import { ChoiceSheet, FieldFrame, Group, ListRow, LoadState, PickerButton } from "../../components";
import { useCachedData } from "../../hooks/useCached";
import { useToday } from "../../hooks/useSession";
import { ClosingSheet } from "./ClosingSheet";
import { showClosure } from "./closures";

interface RegionPickerProps {
  label: string;
  regions: Region[];
  chosen: string | null;
  onChoose: (code: string) => void;
}

function RegionPicker({ label, regions, chosen, onChoose }: RegionPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const name = regions.find(({ code }) => code === chosen)?.name ?? "Not chosen";
  return (
    <FieldFrame label={label}>
      <PickerButton
        icon="map-pin"
        label={name}
        aria-label={`${label}: ${name}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={label}
          choices={regions.map((region) => ({ value: region.code, label: region.name }))}
          selected={chosen ?? undefined}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function HolidaysSheet({ onClose }: { onClose: () => void }): ReactElement {
  const today = useToday();
  const [region, setRegion] = useState<HolidayRegion>({});
  const { data, error, refresh } = useCachedData<Holidays>(holidaysPath(region));
  const items = data?.items ?? [];
  const counted = showCount(items.length, "holiday");
  return (
    <ClosingSheet
      title="Public holidays"
      closures={items}
      prompt={data ? "These holidays are all closed already." : "Finding the holidays…"}
      confirmLabel={(jobs) =>
        jobs ? `Add and move ${jobs}` : `Add ${items.length > 0 ? counted : "holidays"}`
      }
      savedText={`${counted} added.`}
      onClose={onClose}
    >
      {data ? (
        <>
          <RegionPicker
            label="Country"
            regions={data.countries}
            chosen={data.country}
            onChoose={(country) => setRegion({ country })}
          />
          {data.states.length > 0 && (
            <RegionPicker
              label="State or region"
              regions={data.states}
              chosen={data.state}
              onChoose={(state) => setRegion({ country: data.country, state })}
            />
          )}
          {items.length > 0 && (
            <Group
              tone="info"
              title={`${counted}, to the end of next year`}
              summary={
                data.states.length > 0 && !data.state
                  ? "National ones only, until you choose a state"
                  : undefined
              }
            >
              <View>
                {items.map((holiday) => (
                  <ListRow
                    key={holiday.from + holiday.name}
                    title={holiday.name}
                    detail={showClosure(holiday, today)}
                  />
                ))}
              </View>
            </Group>
          )}
        </>
      ) : (
        <LoadState what="the holidays" error={error} onRetry={refresh} />
      )}
    </ClosingSheet>
  );
}
