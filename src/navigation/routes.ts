import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Drink } from '../domain/drink';
import type { FilterCriteria, Filters } from '../domain/filterPreset';
import type { PickedDocument } from '../services/documentPicker';

export type TabParamList = {
  /** The filter sheet returns its result through `criteria`. */
  Journal: { criteria?: FilterCriteria } | undefined;
  Scan: undefined;
  Profile: undefined;
  Settings: undefined;
};

export interface CaptureParams {
  /** The moment to edit, the draft to reopen, or the id to give a new moment. */
  momentId?: string;
  /** Initial fields of a new moment. */
  prefill?: Drink & { price?: string };
}

/** Selects the moments of one category, person, tag, grape, style or region. */
export interface RelatedMomentsParams {
  title: string;
  /** A feature of the taste profile. */
  featureKey?: string;
  filters?: Partial<Filters>;
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Capture: CaptureParams | undefined;
  Filters: { criteria: FilterCriteria };
  MomentDetail: { momentId: string };
  PhotoViewer: { momentId: string; photoIndex: number };
  RelatedMoments: RelatedMomentsParams;
  ScanReview: { scanId: string };
  ScanResults: { scanId: string };
  TagsAndPeople: undefined;
  ExportBackup: undefined;
  /** `document` is the chosen file, which the screen deletes. */
  ImportBackup: { document: PickedDocument };
  /** Explains how to get a file from another app, and opens the file picker. */
  ImportGuide: undefined;
  ImportFile: { document: PickedDocument };
  RestoreJournal: undefined;
  RecentlyDeleted: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
