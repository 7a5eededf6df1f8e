import { View } from "react-native";
import AppPressable from "../common/AppPressable";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import IconTile from "../common/IconTile";
import SectionLabel from "../common/SectionLabel";
import SwitchIndicator from "../common/SwitchIndicator";
import styles from "./SettingsRow.styles";

export function SettingsGroup({ title, children }) {
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <Card>
        <View style={styles.rows}>{children}</View>
      </Card>
    </View>
  );
}

function RowHeading({ icon, label, description, descriptionTone = "secondary", children }) {
  return (
    <View style={styles.heading}>
      <IconTile name={icon} />
      <View style={styles.text}>
        <AppText variant="strong">{label}</AppText>
        {description && (
          <AppText variant="caption" tone={descriptionTone}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

function PressableRow({ icon, label, description, children, ...pressableProps }) {
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={description}
      style={styles.row}
      {...pressableProps}
    >
      <RowHeading icon={icon} label={label} description={description}>
        {children}
      </RowHeading>
    </AppPressable>
  );
}

export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <PressableRow
      accessibilityRole="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...rowProps}
    >
      <SwitchIndicator value={value} />
    </PressableRow>
  );
}

/** Shows `value`, or a chevron without one. */
export function ActionRow({ value, ...rowProps }) {
  return (
    <PressableRow aria-valuetext={value} {...rowProps}>
      {value ? (
        <AppText variant="chip" tone="accent" isFixedLayout>
          {value}
        </AppText>
      ) : (
        <Icon name="chevron-forward" size={16} tone="secondary" />
      )}
    </PressableRow>
  );
}

/** A row whose control, if any, sits beneath its heading. */
export function ContentRow({ children, ...headingProps }) {
  return (
    <View style={styles.row}>
      <RowHeading {...headingProps} />
      {children}
    </View>
  );
}
