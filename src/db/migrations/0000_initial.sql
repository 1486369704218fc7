CREATE TABLE `base_records` (
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`projectId` text,
	`record` text NOT NULL,
	`isDeleted` integer NOT NULL,
	PRIMARY KEY(`entity`, `entityId`)
);
--> statement-breakpoint
CREATE TABLE `local_files` (
	`fileKey` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`fileName` text NOT NULL,
	`mime` text NOT NULL,
	`state` text NOT NULL,
	`entity` text,
	`entityId` text,
	`failureCount` integer DEFAULT 0 NOT NULL,
	`errorCode` text,
	`isDiscarded` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `local_files_state` ON `local_files` (`state`);--> statement-breakpoint
CREATE TABLE `local_values` (
	`scope` text NOT NULL,
	`key` text NOT NULL,
	`value` text NOT NULL,
	PRIMARY KEY(`scope`, `key`)
);
--> statement-breakpoint
CREATE TABLE `not_sent_entries` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`projectId` text,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`baseVersion` integer NOT NULL,
	`editedAt` text NOT NULL,
	`reason` text NOT NULL,
	`errorCode` text,
	`invalidFields` text NOT NULL,
	`subject` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `own_versions` (
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`projectId` text,
	`baseVersion` integer NOT NULL,
	`version` integer NOT NULL,
	`isDeleted` integer NOT NULL,
	PRIMARY KEY(`entity`, `entityId`)
);
--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`projectId` text,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`baseVersion` integer NOT NULL,
	`editedAt` text NOT NULL,
	`id` text NOT NULL,
	`state` text NOT NULL,
	`conflict` text
);
--> statement-breakpoint
CREATE INDEX `pending_changes_record` ON `pending_changes` (`entityId`,`entity`);--> statement-breakpoint
CREATE TABLE `retired_part_numbers` (
	`projectId` text PRIMARY KEY NOT NULL,
	`partNumber` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unverified_records` (
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	PRIMARY KEY(`entity`, `entityId`)
);
--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`createdBy` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text NOT NULL,
	`companyId` text NOT NULL,
	`name` text NOT NULL,
	`contactName` text,
	`phone` text,
	`address` text
);
--> statement-breakpoint
CREATE TABLE `companies` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`parentCompanyId` text
);
--> statement-breakpoint
CREATE TABLE `drawings` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`createdBy` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL,
	`floor` text NOT NULL,
	`fileKey` text NOT NULL,
	`mime` text NOT NULL,
	`pageIndex` integer NOT NULL,
	`rasterFileKey` text NOT NULL,
	`thumbnailFileKey` text NOT NULL,
	`widthPx` integer NOT NULL,
	`heightPx` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `drawings_project` ON `drawings` (`projectId`);--> statement-breakpoint
CREATE TABLE `gov_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`createdBy` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text NOT NULL,
	`projectId` text NOT NULL,
	`permitNo` text,
	`workType` text NOT NULL,
	`contractorName` text NOT NULL,
	`contractorCorpNo` text NOT NULL,
	`workStart` text,
	`workEnd` text,
	`surveyorName` text NOT NULL,
	`surveyorQualNo` text NOT NULL,
	`extra` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `parts` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`createdBy` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text NOT NULL,
	`projectId` text NOT NULL,
	`partNumber` integer NOT NULL,
	`order` real NOT NULL,
	`floor` text NOT NULL,
	`room` text NOT NULL,
	`location` text NOT NULL,
	`materialCategory` text NOT NULL,
	`plannedAction` text NOT NULL,
	`sampleCount` integer NOT NULL,
	`judgement` text NOT NULL,
	`evidence` text,
	`level` integer,
	`materialName` text,
	`sampleId` text,
	`notes` text,
	`inaccessibleReason` text,
	`quantity` real,
	`quantityUnit` text,
	`surveyedBy` text,
	`surveyedAt` text
);
--> statement-breakpoint
CREATE INDEX `parts_project_judgement` ON `parts` (`projectId`,`judgement`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`createdBy` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text NOT NULL,
	`projectId` text NOT NULL,
	`partId` text NOT NULL,
	`fileKey` text NOT NULL,
	`thumbnailFileKey` text NOT NULL,
	`boardShown` integer NOT NULL,
	`boardText` text NOT NULL,
	`takenAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_project` ON `photos` (`projectId`);--> statement-breakpoint
CREATE INDEX `photos_part` ON `photos` (`partId`);--> statement-breakpoint
CREATE TABLE `plots` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`createdBy` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text NOT NULL,
	`projectId` text NOT NULL,
	`drawingId` text NOT NULL,
	`partId` text NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `plots_project` ON `plots` (`projectId`);--> statement-breakpoint
CREATE INDEX `plots_drawing` ON `plots` (`drawingId`);--> statement-breakpoint
CREATE INDEX `plots_part` ON `plots` (`partId`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`createdBy` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text NOT NULL,
	`companyId` text NOT NULL,
	`clientId` text NOT NULL,
	`name` text NOT NULL,
	`siteAddress` text NOT NULL,
	`buildingUse` text NOT NULL,
	`structure` text NOT NULL,
	`floorAreaM2` real NOT NULL,
	`yearBuilt` integer NOT NULL,
	`constructionStart` text NOT NULL,
	`surveyFrom` text NOT NULL,
	`surveyTo` text,
	`status` text NOT NULL,
	`partnerCompanyIds` text NOT NULL,
	`archivedAt` text
);
--> statement-breakpoint
CREATE INDEX `projects_client` ON `projects` (`clientId`);--> statement-breakpoint
CREATE TABLE `report_files` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`createdBy` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text NOT NULL,
	`projectId` text NOT NULL,
	`kind` text NOT NULL,
	`fileKey` text NOT NULL,
	`fileName` text NOT NULL,
	`uploadedBy` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `report_files_project` ON `report_files` (`projectId`);--> statement-breakpoint
CREATE TABLE `samples` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`createdBy` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text NOT NULL,
	`projectId` text NOT NULL,
	`sampleId` text NOT NULL,
	`result` text NOT NULL,
	`asbestosTypes` text NOT NULL,
	`method` text,
	`labName` text,
	`analysedOn` text
);
--> statement-breakpoint
CREATE INDEX `samples_project` ON `samples` (`projectId`);--> statement-breakpoint
CREATE TABLE `shapes` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`createdBy` text NOT NULL,
	`updatedAt` text NOT NULL,
	`updatedBy` text NOT NULL,
	`projectId` text NOT NULL,
	`drawingId` text NOT NULL,
	`partId` text,
	`kind` text NOT NULL,
	`points` text NOT NULL,
	`text` text,
	`level` integer,
	`stroke` text NOT NULL,
	`fill` text
);
--> statement-breakpoint
CREATE INDEX `shapes_project` ON `shapes` (`projectId`);--> statement-breakpoint
CREATE INDEX `shapes_drawing` ON `shapes` (`drawingId`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`companyId` text NOT NULL,
	`role` text NOT NULL,
	`displayName` text NOT NULL,
	`qualificationNo` text,
	`email` text,
	`isActive` integer NOT NULL
);
